import { SEPTEMBER_QUARTER } from '../../fixtures/period-ranges';
import { buildSaleInputs, openWithPeriod, RULE_INPUT, SALE_INPUT } from './repository-setup';

const SALE = { ...SALE_INPUT, id: 'sale' };

let repositories, keyValueStore, businessId, periodId;
let getPeriod, readTransactions, saveTransactions;

beforeEach(async () => {
  const setup = await openWithPeriod();
  ({ repositories, keyValueStore, businessId, periodId } = setup);
  ({ getPeriod, readTransactions, saveTransactions } = setup);
});

describe('saveLines', () => {
  test('derives the GST of a new line', async () => {
    const { savedLines } = await saveTransactions([SALE_INPUT]);

    expect(savedLines).toMatchObject([{ periodId, gstCents: 10_00 }]);
  });

  test('merges an input over the stored line', async () => {
    await saveTransactions([{ ...SALE, importKey: 'row-1' }]);

    await saveTransactions([{ id: 'sale', amount: 220_00 }]);

    expect(await readTransactions()).toMatchObject([{ importKey: 'row-1', gstCents: 20_00 }]);
  });

  test('totals additions, edits and removals of one call', async () => {
    await saveTransactions([SALE, { ...SALE, id: 'removed' }]);

    await saveTransactions([SALE_INPUT, { id: 'sale', amount: 220_00 }], {
      removedIds: ['removed'],
    });

    expect(getPeriod().lineTotals.labelCents).toMatchObject({ G1: 330_00, '1A': 30_00 });
  });

  test.each([{ date: '2026-11-31' }, { amount: 1_000_000_000_00 }, { gstStatus: 'free' }])(
    'saves no line of a call that has %j',
    async fields => {
      await expect(saveTransactions([SALE, { ...SALE_INPUT, ...fields }])).rejects.toMatchObject({
        code: 'invalidRecord',
      });

      expect(await readTransactions()).toEqual([]);
    },
  );

  test('refuses an importKey that the period already has', async () => {
    const inputs = [{ ...SALE_INPUT, importKey: 'row-1' }];
    await saveTransactions(inputs);

    await expect(saveTransactions(inputs)).rejects.toMatchObject({ code: 'duplicateImport' });
  });
});

describe('state', () => {
  test('does not change when a write fails', async () => {
    await repositories.loadLines(periodId);
    const previousState = repositories.getState();
    keyValueStore.failNextWrite();

    await expect(saveTransactions([SALE])).rejects.toThrow('disk is full');

    expect(repositories.getState()).toBe(previousState);
  });

  test('notifies a subscriber once for a save', async () => {
    await repositories.loadLines(periodId);
    const listener = jest.fn();
    repositories.subscribeToState(listener);

    await saveTransactions([SALE]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('keeps the identity of unchanged lines and collections', async () => {
    await saveTransactions([SALE]);
    const previousLines = await repositories.loadLines(periodId);

    await saveTransactions([SALE_INPUT]);

    const lines = repositories.getState().linesByPeriodId[periodId];
    expect(lines.transactions).toHaveLength(2);
    expect(lines.transactions[0]).toBe(previousLines.transactions[0]);
    expect(lines.payRuns).toBe(previousLines.payRuns);
  });

  test('keeps the identity of the rules when a save has none', async () => {
    const previousRules = await repositories.loadImportRules(businessId);

    await saveTransactions([SALE]);

    expect(repositories.getState().importRulesByBusinessId[businessId]).toBe(previousRules);
  });

  test('holds lines until the last caller releases them', async () => {
    await Promise.all([repositories.loadLines(periodId), repositories.loadLines(periodId)]);

    await repositories.releaseLines(periodId);
    expect(repositories.getState().linesByPeriodId).toHaveProperty([periodId]);

    await repositories.releaseLines(periodId);
    expect(repositories.getState().linesByPeriodId).toEqual({});
  });
});

describe('undoChange', () => {
  test('restores a deleted line and keeps one added since', async () => {
    const { savedLines: deletedLines } = await saveTransactions([SALE]);
    const { undoChange } = await repositories.deleteLines(periodId, 'transactions', ['sale']);
    const { savedLines: laterLines } = await saveTransactions([SALE_INPUT]);

    await undoChange();

    expect(await readTransactions()).toEqual([...deletedLines, ...laterLines]);
  });

  // A page holds 150 lines.
  test.each([[[0]], [[70]], [[149, 150]], [[0, 1, 200, 300]]])(
    'restores lines at indexes %j',
    async indexes => {
      const { savedLines } = await saveTransactions(buildSaleInputs(301));
      const ids = indexes.map(index => savedLines[index].id);
      const { undoChange } = await repositories.deleteLines(periodId, 'transactions', ids);

      await undoChange();

      expect(await readTransactions()).toEqual(savedLines);
    },
  );

  test('reverts only the fields that the action changed', async () => {
    await saveTransactions([SALE]);
    const { undoChange } = await saveTransactions([{ id: 'sale', amount: 220_00 }]);
    await saveTransactions([{ id: 'sale', description: 'Pantry' }]);

    await undoChange();

    expect(await readTransactions()).toMatchObject([
      { amount: 110_00, gstCents: 10_00, description: 'Pantry' },
    ]);
  });

  test('does not restore an edited line that has since been deleted', async () => {
    await saveTransactions([SALE]);
    const { undoChange } = await saveTransactions([{ id: 'sale', amount: 220_00 }]);
    await repositories.deleteLines(periodId, 'transactions', ['sale']);

    await undoChange();

    expect(await readTransactions()).toEqual([]);
  });

  test('refuses to restore a bank row that has since been imported again', async () => {
    await saveTransactions([{ ...SALE, importKey: 'row-1' }]);
    const { undoChange } = await repositories.deleteLines(periodId, 'transactions', ['sale']);
    await saveTransactions([{ ...SALE_INPUT, importKey: 'row-1' }]);

    await expect(undoChange()).rejects.toMatchObject({ code: 'duplicateImport' });
  });

  test('removes the lines of an import', async () => {
    await saveTransactions([SALE]);
    const { undoChange } = await saveTransactions(buildSaleInputs(200));

    await undoChange();

    expect(await readTransactions()).toMatchObject([{ id: 'sale' }]);
  });

  test('reverts the rules of an import', async () => {
    const storedRule = await repositories.saveImportRule({ ...RULE_INPUT, businessId });
    const importRules = [
      { ...RULE_INPUT, categoryId: 'equipment' },
      { ...RULE_INPUT, direction: 'in' },
    ];
    const { undoChange } = await saveTransactions([SALE], { importRules });

    await undoChange();

    expect(await repositories.loadImportRules(businessId)).toEqual([storedRule]);
  });
});

describe('moveLine', () => {
  function moveSale(date) {
    return repositories.moveLine(periodId, 'transactions', { id: 'sale', date });
  }

  beforeEach(() => saveTransactions([SALE]));

  test('moves a line and its totals to a new draft that contains its date', async () => {
    await moveSale('2026-08-03');

    expect(repositories.getState().periods).toMatchObject([
      { lineTotals: { labelCents: { G1: 0 } } },
      { ...SEPTEMBER_QUARTER, status: 'draft', lineTotals: { labelCents: { G1: 110_00 } } },
    ]);
  });

  test('uses the existing period that contains the date', async () => {
    const { id } = await repositories.createPeriod({ businessId, ...SEPTEMBER_QUARTER });

    await moveSale('2026-08-03');

    expect((await repositories.readLines(id)).transactions).toMatchObject([{ periodId: id }]);
  });

  test('creates a month when the business has another month of that quarter', async () => {
    await repositories.createPeriod({ businessId, startDate: '2026-07-01', endDate: '2026-07-31' });

    const { period } = await moveSale('2026-08-03');

    expect(period).toMatchObject({ startDate: '2026-08-01', endDate: '2026-08-31' });
  });

  test('keeps a line whose date is in its own period', async () => {
    await moveSale('2026-10-05');

    expect(await readTransactions()).toMatchObject([{ id: 'sale', date: '2026-10-05' }]);
  });
});
