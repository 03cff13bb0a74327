import {screen} from '@testing-library/react-native';

import {createBackend} from 'dev/backend/createBackend';
import {
  fillField,
  pressButton,
  renderTab,
  toggleSwitch,
} from 'dev/testing/interactions';
import {createBackendWithoutRules} from 'dev/testing/ruleBackends';

const MOVE_ROUTE = 'POST /rules/:id/held-matches/move';

const openEditor = async (
  buttonName: string | RegExp,
  backend = createBackend(),
) => {
  await renderTab('Rules', backend);
  await pressButton(buttonName);
  return backend;
};

const writeSchoolRule = async (backend = createBackend()) => {
  await openEditor('New rule', backend);
  await fillField('Name', 'School');
  await fillField('Sender’s address', 'office@oakfield.test');
  return backend;
};

describe('saving', () => {
  it('lists the new rule', async () => {
    await writeSchoolRule();

    await pressButton('Save');

    expect(
      await screen.findByRole('button', {
        name: 'School, From office@oakfield.test, to Now',
      }),
    ).toBeOnTheScreen();
  });

  it('retries a failed save with the same id and content', async () => {
    const backend = await writeSchoolRule();
    backend.setFault('serverError', {route: 'POST /rules', count: 1});

    await pressButton('Save');
    await pressButton('Save');

    const bodies = backend.getRequests('POST /rules').map(({body}) => body);
    expect(bodies).toEqual([
      expect.objectContaining({name: 'School'}),
      bodies[0],
    ]);
  });

  it.each([
    ['Move to Now', 1],
    ['Only new mail', 0],
  ])(
    'offers to apply the rule to held mail, where %j sends %i move requests',
    async (buttonName, expectedCount) => {
      const backend = await writeSchoolRule();
      backend.routes['GET /rules/:id/held-matches'] = () => ({messageCount: 2});

      await pressButton('Save');
      await pressButton(buttonName);

      expect(backend.getRequests(MOVE_ROUTE)).toHaveLength(expectedCount);
    },
  );

  it('makes no offer when no held mail matches', async () => {
    await writeSchoolRule();

    await pressButton('Save');

    expect(screen.queryByText('Apply to waiting mail?')).not.toBeOnTheScreen();
  });
});

describe('the first rule', () => {
  it('says where mail will wait', async () => {
    await openEditor('New rule', createBackendWithoutRules());

    expect(
      screen.getByText(/will wait outside your Gmail inbox/),
    ).toBeOnTheScreen();
  });

  it('is saved with the Sign-in codes preset', async () => {
    const backend = await writeSchoolRule(createBackendWithoutRules());

    await pressButton('Save');

    expect(backend.state.rules.map(({name}) => name)).toEqual([
      'School',
      'Sign-in codes',
    ]);
  });

  it('is saved alone when the preset is declined', async () => {
    const backend = await writeSchoolRule(createBackendWithoutRules());

    await toggleSwitch('Also send sign-in codes to Now');
    await pressButton('Save');

    expect(backend.state.rules.map(({name}) => name)).toEqual(['School']);
  });
});

describe('going back', () => {
  it('asks nothing when the rule is unchanged', async () => {
    await openEditor(/^Bank,/);

    await pressButton('Back');

    expect(screen.getByText('My rules')).toBeOnTheScreen();
  });

  it('keeps the changes after "Keep editing"', async () => {
    await writeSchoolRule();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School');
  });
});

describe('deleting', () => {
  it.each([
    ['Delete', false],
    ['Cancel', true],
  ])('after %j, the rule exists: %s', async (buttonName, expected) => {
    const backend = await openEditor(/^Bank,/);

    await pressButton('Delete rule');
    await pressButton(buttonName);

    expect(backend.state.rules.some(({id}) => id === 'bank')).toBe(expected);
  });

  it('reports a failure', async () => {
    const backend = await openEditor(/^Bank,/);
    backend.setFault('serverError', {route: 'DELETE /rules/:id'});

    await pressButton('Delete rule');
    await pressButton('Delete');

    expect(screen.getByText(/^Not deleted\./)).toBeOnTheScreen();
  });
});
