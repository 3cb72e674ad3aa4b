import { useToday } from '../../contexts/ServicesContext';
import { formatBackupAge } from '../../lib/backup/backup-age';
import { formatDate, toIsoDate } from '../../lib/dates';
import { AppText } from '../ui/AppText';
import { HeroCard, HeroFigure } from '../ui/HeroCard';

/** `createdAt` is a timestamp in milliseconds, or null when there is no backup. */
export function BackupDateCard({ title, createdAt, caption }) {
  const today = useToday();
  const date = createdAt === null ? null : toIsoDate(createdAt);
  return (
    <HeroCard title={title} tag={date && formatBackupAge(date, today)}>
      <HeroFigure value={date ? formatDate(date) : 'None yet'} />
      <AppText color="onGradient">{caption}</AppText>
    </HeroCard>
  );
}
