import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FieldRow } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { MappingPreview } from '../../components/import/MappingPreview';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { closeScreen } from '../../components/ui/close-screen';
import { useDialogs } from '../../components/ui/DialogProvider';
import { IconButton } from '../../components/ui/IconButton';
import {
  assignColumnRole,
  COLUMN_ROLE_OPTIONS,
  DATE_ORDER_OPTIONS,
  getColumnRole,
  swapDirection,
} from '../../lib/import/statement/column-mapping';

const SAMPLE_CELL_COUNT = 3;
const MAX_SAMPLE_LENGTH = 18;
const RESTART_PROMPT = {
  title: 'Start the review again?',
  message: 'Changing the columns clears the choices you’ve made for this file.',
  confirmLabel: 'Change columns',
  isDestructive: true,
};

function formatSampleCells(previewRows, columnIndex) {
  return previewRows
    .slice(0, SAMPLE_CELL_COUNT)
    .map(cells => cells[columnIndex] || '(empty)')
    .map(text => (text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text))
    .join('\n');
}

/** The column editor. It opens before the review of an ambiguous `file`, or from any review. */
export function ColumnsScreen({ file, hasAnswers, onApply, onChooseFile }) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const { columnTitles, previewRows, confirmationReasons } = file.statement;
  const [mapping, setMapping] = useState(file.statement.mapping);
  const roles = columnTitles.map((_title, index) => getColumnRole(mapping, index));
  const form = useForm({ values: { roles, dateOrder: mapping.dateOrder } });
  const isEdited = mapping !== file.statement.mapping;
  const isBeforeReview = file.plan === null;

  async function updateReview() {
    if (isEdited) {
      if (hasAnswers && !(await requestConfirmation(RESTART_PROMPT))) {
        return;
      }
      await onApply(mapping);
    }
    closeScreen(navigation);
  }

  return (
    <FormScreen
      title="Check the columns"
      subtitle={file.name}
      headerActions={
        isBeforeReview && (
          <IconButton icon={FolderOpen} label="Choose another file" onPress={onChooseFile} />
        )
      }
      form={form}
      saveLabel="Use these columns"
      onSave={isBeforeReview ? () => onApply(mapping) : updateReview}
    >
      {confirmationReasons.map(({ code, message }) => (
        <Banner key={code} icon={TriangleAlert} tone="warning" message={message} />
      ))}
      <MappingPreview table={file.table} mapping={mapping} />
      <Button
        label="Swap money in and out"
        icon={ArrowUpDown}
        tone="primary"
        onPress={() => setMapping(swapDirection(mapping))}
      />
      <FieldRow>
        {columnTitles.map((title, index) => (
          <SelectField
            key={index}
            name={`roles.${index}`}
            label={title}
            hint={formatSampleCells(previewRows, index)}
            options={COLUMN_ROLE_OPTIONS}
            onChange={role => setMapping(assignColumnRole(mapping, index, role))}
          />
        ))}
      </FieldRow>
      <SelectField
        name="dateOrder"
        label="Order of the date"
        options={DATE_ORDER_OPTIONS}
        onChange={dateOrder => setMapping({ ...mapping, dateOrder })}
      />
    </FormScreen>
  );
}
