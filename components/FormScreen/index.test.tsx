import { zodResolver } from '@hookform/resolvers/zod';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { z } from 'zod';

import { CheckboxField } from '@/components/CheckboxField';
import { FormScreen } from '@/components/FormScreen';
import { TextField } from '@/components/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';
import { createOptionalTextSchema, createTextSchema } from '@/utils/validation';

const schema = z.object({
  title: createTextSchema({ min: 1, max: 20 }, 'Enter a title.'),
  note: createOptionalTextSchema({ min: 0, max: 5 }),
});

function renderForm({ onSubmit = jest.fn(async () => {}), isOffline = false } = {}) {
  const onNoteRender = jest.fn();

  function EditorScreen({ navigation }) {
    const form = useForm({
      resolver: zodResolver(schema),
      defaultValues: { title: '', note: '', isUrgent: false },
    });
    const submission = useFormSubmit(form, {
      onSubmit,
      onSuccess: () => navigation.goBack(),
      messagesByCode: { title_taken: 'That title is taken.' },
      fieldNames: { name: 'title' },
    });
    return (
      <FormScreen title="Edit" control={form.control} submission={submission} submitLabel="Save">
        <TextField control={form.control} name="title" label="Title" />
        <Profiler id="note" onRender={onNoteRender}>
          <TextField control={form.control} name="note" label="Note" multiline maxGraphemes={5} />
        </Profiler>
        <CheckboxField control={form.control} name="isUrgent" label="Urgent" />
      </FormScreen>
    );
  }

  return { onSubmit, onNoteRender, ...renderScreen(EditorScreen, { isOffline }) };
}

async function saveTitle() {
  await enterText('Title', ' Night driver ');
  await pressControl('Save');
}

it('shows a validation error and sends nothing', async () => {
  const { onSubmit } = renderForm();

  await pressControl('Save');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('sends the normalized values and leaves without asking', async () => {
  const { onSubmit, navigation } = renderForm();

  await saveTitle();

  expect(onSubmit).toHaveBeenCalledWith({ title: 'Night driver' });
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

it('ignores a second tap while it saves', async () => {
  const { onSubmit } = renderForm({ onSubmit: jest.fn(() => new Promise(() => {})) });

  await saveTitle();
  await pressControl('Save');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

describe('while it saves', () => {
  async function startSave() {
    const context = renderForm({ onSubmit: jest.fn(() => new Promise(() => {})) });
    await saveTitle();
    return context;
  }

  it('disables a field for a screen reader', async () => {
    await startSave();

    expect(screen.getByRole('checkbox', { name: 'Urgent' })).toBeDisabled();
  });

  it('makes a text field read-only', async () => {
    await startSave();

    expect(screen.getByLabelText('Title')).toHaveProp('readOnly', true);
  });

  it('ignores a tap on a field', async () => {
    await startSave();

    await pressControl('Urgent', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Urgent' })).not.toBeChecked();
  });

  it('warns on leaving that the input may still be saved', async () => {
    const { navigation } = await startSave();

    act(() => navigation.goBack());

    expect(await screen.findByText(/may still be saved/)).toBeOnTheScreen();
  });
});

it('focuses the first refused field once it is editable again', async () => {
  const focusedInputs = [];
  jest.spyOn(TextInput.prototype, 'focus').mockImplementation(function () {
    focusedInputs.push({ label: this.props['aria-label'], readOnly: this.props.readOnly });
  });
  const errors = ['title', 'note'].map((field) => ({ field, code: 'too_long' }));
  let rejectSave;
  renderForm({ onSubmit: jest.fn(() => new Promise((_resolve, reject) => (rejectSave = reject))) });
  await saveTitle();

  await act(async () => rejectSave({ status: 422, code: 'validation_failed', errors }));

  await waitFor(() => expect(focusedInputs).toEqual([{ label: 'Title', readOnly: false }]));
});

it('leaves the next screen open when a slow save ends after the form was closed', async () => {
  let resolveSave;
  const { navigation } = renderForm({
    onSubmit: jest.fn(() => new Promise((resolve) => (resolveSave = resolve))),
  });
  await saveTitle();
  act(() => navigation.goBack());
  await pressControl('Leave');
  act(() => navigation.navigate('Settings'));

  await act(async () => resolveSave());

  expect(navigation.getCurrentRoute().name).toBe('Settings');
});

describe('when a save ends under another screen', () => {
  async function finishSaveUnderSettings() {
    let resolveSave;
    const { navigation } = renderForm({
      onSubmit: jest.fn(() => new Promise((resolve) => (resolveSave = resolve))),
    });
    await saveTitle();
    act(() => navigation.navigate('Settings'));
    await act(async () => resolveSave());
    return navigation;
  }

  it('leaves that screen open', async () => {
    const navigation = await finishSaveUnderSettings();

    expect(navigation.getCurrentRoute().name).toBe('Settings');
  });

  it('closes the form when the user returns to it', async () => {
    const navigation = await finishSaveUnderSettings();

    await act(async () => navigation.goBack());

    expect(navigation.getCurrentRoute().name).toBe('Home');
  });
});

it.each([
  [{ code: 'timeout' }, /may still be saved/],
  [{ status: 504, code: 'unavailable' }, /may still be saved/],
  [{ status: 403, code: 'forbidden' }, /won't be saved/],
])('after the failure %j, says on leaving that the input %s', async (problem, expectedText) => {
  const { navigation } = renderForm({ onSubmit: jest.fn().mockRejectedValue(problem) });
  await saveTitle();

  act(() => navigation.goBack());

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps the input after a failed save and sends it again on Retry', async () => {
  const { onSubmit } = renderForm({ onSubmit: jest.fn().mockRejectedValue({ code: 'timeout' }) });

  await saveTitle();
  await pressControl('Retry');

  expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  expect(onSubmit).toHaveBeenNthCalledWith(2, { title: 'Night driver' });
});

it("puts the server's field error under its field", async () => {
  const problem = {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'name', code: 'title_taken' }],
  };
  renderForm({ onSubmit: jest.fn().mockRejectedValue(problem) });

  await saveTitle();

  expect(screen.getByHintText('That title is taken.')).toBe(screen.getByLabelText('Title'));
});

it('offers no Retry when the server refuses the request', async () => {
  renderForm({ onSubmit: jest.fn().mockRejectedValue({ status: 403, code: 'forbidden' }) });

  await saveTitle();

  expect(screen.getByText("Your account can't do that.")).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

it('disables submit while offline', () => {
  renderForm({ isOffline: true });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it.each([
  ['Keep editing', 'Test'],
  ['Discard', 'Home'],
])('asks before discarding changes, and %s ends on %s', async (choice, expectedRouteName) => {
  const { navigation } = renderForm();
  await enterText('Title', 'Night driver');

  act(() => navigation.goBack());
  await pressControl(choice);

  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

it('keeps text that is over the limit, and counts it', async () => {
  renderForm();

  await enterText('Note', '🇬🇧abcde');

  expect(screen.getByText('6 / 5')).toBeOnTheScreen();
});

it('does not re-render another field on a keystroke', async () => {
  const { onNoteRender } = renderForm();
  await enterText('Title', 'N');
  onNoteRender.mockClear();

  await enterText('Title', 'Ni');

  expect(onNoteRender).not.toHaveBeenCalled();
});
