import {screen} from '@testing-library/react-native';

import {type Backend, createBackend} from 'dev/backend/createBackend';
import {createRulePreview} from 'dev/backend/fixtures/rules';
import {BackendError} from 'dev/backend/routing';
import {fillField, pressButton, renderTab} from 'dev/testing/interactions';
import {advanceTime} from 'dev/testing/renderApp';

const openBankRule = async (backend = createBackend()) => {
  const app = await renderTab('Rules', backend);
  await pressButton(/^Bank,/);
  return app;
};

const saveBankRule = async (backend: Backend) => {
  await pressButton('Save');
  return backend.state.rules.find(({id}) => id === 'bank');
};

const addCondition = async (optionName: RegExp) => {
  await pressButton('Add condition');
  await pressButton(optionName);
};

describe('conditions', () => {
  it('saves an added condition and the match mode', async () => {
    const {backend, user} = await openBankRule();

    await addCondition(/^Sent only to me/);
    await user.press(screen.getByRole('radio', {name: 'Any'}));

    expect(await saveBankRule(backend)).toMatchObject({
      matchMode: 'any',
      conditions: [{field: 'fromDomain'}, {field: 'toMeOnly'}],
    });
  });

  it('saves a negation', async () => {
    const {backend} = await openBankRule();

    await pressButton('Comparison: is');
    await pressButton('Is not');

    expect(await saveBankRule(backend)).toMatchObject({
      conditions: [{value: 'harbor-bank.test', negate: true}],
    });
  });

  it('saves the id of a label that was picked by name', async () => {
    const {backend} = await openBankRule();

    await addCondition(/^Gmail label/);
    await pressButton('Label: Choose…');
    await pressButton('Receipts');

    expect((await saveBankRule(backend))?.conditions[1]?.value).toBe('Label_1');
  });

  it('keeps typed text when the field changes', async () => {
    await openBankRule();

    await pressButton('Condition: Sender’s domain');
    await pressButton(/^Subject/);

    expect(screen.getByLabelText('Subject')).toHaveDisplayValue(
      'harbor-bank.test',
    );
  });
});

describe('field errors', () => {
  const saveWithErrors = async (fieldErrors: Record<string, string>) => {
    const {backend} = await openBankRule();
    backend.routes['PATCH /rules/:id'] = () => {
      throw new BackendError(
        400,
        'validation_failed',
        'Invalid value',
        fieldErrors,
      );
    };
    await addCondition(/^Subject/);
    await pressButton('Save');
  };

  it('stay with their condition when an earlier one is removed', async () => {
    await saveWithErrors({'conditions.1.value': 'Enter the words to look for'});

    await pressButton('Remove condition: Sender’s domain');

    expect(
      screen.getByHintText('Enter the words to look for'),
    ).toHaveAccessibleName('Subject');
  });

  it('clear only for the field that is edited', async () => {
    await saveWithErrors({
      name: 'Give this rule a name',
      'conditions.1.value': 'Enter the words to look for',
    });

    await fillField('Name', 'Money');

    expect(screen.queryByText('Give this rule a name')).not.toBeOnTheScreen();
    expect(screen.getByText('Enter the words to look for')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('shows the match count and samples', async () => {
    await openBankRule();

    expect(
      await screen.findByText('Would have matched 14 of the last 500 messages'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Harbor Bank · Confirm a $640 card payment'),
    ).toBeOnTheScreen();
  });

  it('names an earlier rule that would win', async () => {
    const backend = createBackend();
    backend.routes['POST /rules/preview'] = () =>
      createRulePreview({
        shadowingRules: [
          {id: 'news', name: 'News', targetIntray: 'weekly', messageCount: 3},
        ],
      });

    await openBankRule(backend);

    expect(
      await screen.findByText(/“News” sends 3 of these to Weekly/),
    ).toBeOnTheScreen();
  });

  it('is requested once for a burst of typing', async () => {
    const {backend} = await openBankRule();

    await fillField('Sender’s domain', 'x');
    await fillField('Sender’s domain', 'x.test');
    await advanceTime(500);
    await advanceTime(100);

    expect(backend.getRequests('POST /rules/preview').slice(1)).toMatchObject([
      {body: {id: 'bank', conditions: [{value: 'x.test'}]}},
    ]);
  });

  it('shows no count while a value is missing', async () => {
    await openBankRule();

    await fillField('Sender’s domain', '');

    expect(await screen.findByText(/^Finish the conditions/)).toBeOnTheScreen();
  });

  it('loads on retry after an error', async () => {
    const backend = createBackend();
    backend.setFault('serverError', {route: 'POST /rules/preview', count: 1});
    await openBankRule(backend);

    await pressButton('Retry');

    expect(screen.getByText(/^Would have matched 14/)).toBeOnTheScreen();
  });
});
