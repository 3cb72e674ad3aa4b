import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Tile } from '../ui/Tile';

export function FindingTile({ finding }) {
  return finding.isAdvisory ? (
    <Tile icon={TriangleAlert} tone="warning" />
  ) : (
    <Tile icon={CircleAlert} tone="error" />
  );
}
