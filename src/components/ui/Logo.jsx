import { StyleSheet } from 'react-native';
import { useColors } from '../../theme/theme';
import { BrandGradient } from './BrandGradient';
import { TallyMark } from './TallyMark';

export function Logo({ size }) {
  const colors = useColors();
  return (
    <BrandGradient style={[styles.logo, { borderRadius: size * 0.28, height: size, width: size }]}>
      <TallyMark size={size * 0.72} color={colors.onGradient} />
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center' },
});
