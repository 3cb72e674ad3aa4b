import { ListRow } from './ListRow';
import { RowSection } from './RowSection';
import { Tile } from './Tile';

/** A heading above numbered `steps` of `{ title, text }`. */
export function StepSection({ title, steps }) {
  return (
    <RowSection title={title}>
      {steps.map((step, index) => (
        <ListRow
          key={step.title}
          leading={<Tile text={String(index + 1)} />}
          title={step.title}
          subtitle={step.text}
        />
      ))}
    </RowSection>
  );
}
