import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { resolveMediaId } from '@/app/media/formImage';
import { ImageField } from '@/app/media/ImageField';
import { FormScreen } from '@/components/FormScreen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

const uploadedImage = { id: 'media-1', url: '/media/media-1' };

function renderImageForm(uploadHandler, device?) {
  const saveMediaId = jest.fn();

  function PhotoScreen() {
    const form = useForm({ defaultValues: { photo: null } });
    const submission = useFormSubmit(form, {
      onSubmit: async ({ photo }) => saveMediaId(await resolveMediaId(photo)),
    });
    return (
      <FormScreen title="Edit" control={form.control} submission={submission} submitLabel="Save">
        <ImageField control={form.control} name="photo" label="Photo" purpose="avatar" />
      </FormScreen>
    );
  }

  const handlers = { 'POST /media': uploadHandler };
  return { saveMediaId, ...renderScreen(PhotoScreen, { handlers, device }) };
}

async function choosePhoto() {
  await pressControl('Add photo');
  await pressControl('Choose from library');
}

it('waits for a running upload before it saves', async () => {
  let finishUpload;
  const { saveMediaId } = renderImageForm(() => new Promise((resolve) => (finishUpload = resolve)));
  await choosePhoto();

  await pressControl('Save');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await act(async () => finishUpload(uploadedImage));

  expect(saveMediaId.mock.calls).toEqual([['media-1']]);
});

describe('when the form is left while its save waits for the upload', () => {
  async function leaveDuringUpload() {
    let finishUpload;
    const captureError = jest.fn();
    const { navigation, saveMediaId } = renderImageForm(
      () => new Promise((resolve) => (finishUpload = resolve)),
      { crashReports: { captureError } },
    );
    await choosePhoto();
    await pressControl('Save');
    act(() => navigation.goBack());
    await pressControl('Leave');
    await act(async () => finishUpload(uploadedImage));
    return { captureError, saveMediaId };
  }

  it('saves nothing', async () => {
    const { saveMediaId } = await leaveDuringUpload();

    expect(saveMediaId).not.toHaveBeenCalled();
  });

  it('reports no crash', async () => {
    const { captureError } = await leaveDuringUpload();

    expect(captureError).not.toHaveBeenCalled();
  });
});

describe('while the photo is being compressed', () => {
  async function startCompression() {
    let resolveImage;
    const pickImage = () => new Promise((resolve) => (resolveImage = resolve));
    const context = renderImageForm(uploadedImage, { imagePicker: { pickImage } });
    await choosePhoto();
    const finishCompression = () => act(async () => resolveImage({ uri: 'file:///image.jpg' }));
    return { ...context, finishCompression };
  }

  it('covers the form with the sheet', async () => {
    const { finishCompression } = await startCompression();
    expect(screen.getByText(/Getting your photo ready/)).toBeOnTheScreen();

    await finishCompression();

    expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });

  it('uploads nothing after the form was left', async () => {
    const { api, navigation, finishCompression } = await startCompression();
    act(() => navigation.reset({ routes: [{ name: 'Home' }] }));

    await finishCompression();

    expect(api.getRequests('POST /media')).toEqual([]);
  });

  it('discards the photo on Cancel', async () => {
    const { api, finishCompression } = await startCompression();

    await pressControl('Cancel');
    await finishCompression();

    expect(api.getRequests('POST /media')).toEqual([]);
  });
});

describe('with the photo of an interrupted pick', () => {
  const originalImage = { uri: 'file:///cache/ImagePicker/photo.jpg' };

  async function openSheet() {
    const imagePicker = { findRecoverableImage: () => originalImage };
    const context = renderImageForm(uploadedImage, { imagePicker });
    await pressControl('Add photo');
    return context;
  }

  it('saves it when the user chooses it', async () => {
    const { device, saveMediaId } = await openSheet();

    await pressControl(/Use your last photo/);
    await pressControl('Save');

    expect(device.imagePicker.recoverImage).toHaveBeenCalledWith(originalImage);
    expect(saveMediaId).toHaveBeenCalledWith('media-1');
  });

  it('uploads nothing when the user cancels', async () => {
    const { api } = await openSheet();

    await pressControl('Cancel');

    expect(api.getRequests('POST /media')).toEqual([]);
  });
});

it('offers no last photo when no pick was interrupted', async () => {
  renderImageForm(uploadedImage);

  await pressControl('Add photo');

  expect(screen.queryByText('Use your last photo')).toBeNull();
});

it('shows the progress of the upload', async () => {
  renderImageForm((_request, { onUploadProgress }) => {
    onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  });

  await choosePhoto();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

it.each(['Retry', 'Save'])('repeats a failed upload on %s', async (buttonName) => {
  const { api } = renderImageForm(buildProblem(503, 'unavailable'));
  await choosePhoto();
  api.setHandlers({ 'POST /media': uploadedImage });

  await pressControl(buttonName);

  expect(api.getRequests('POST /media')).toHaveLength(2);
  expect(screen.queryByText(/Not uploaded/)).toBeNull();
});

it('says why the server refused the file', async () => {
  renderImageForm(
    buildProblem(422, 'validation_failed', [{ field: 'file', code: 'unsupported_image' }]),
  );

  await choosePhoto();

  expect(screen.getByText(/isn't a photo that we can read/)).toBeOnTheScreen();
});

it('saves without a photo that was removed', async () => {
  const { saveMediaId } = renderImageForm(uploadedImage);
  await choosePhoto();

  await pressControl('Remove photo');
  await pressControl('Save');

  expect(saveMediaId).toHaveBeenCalledWith(undefined);
});

it('falls back to the camera when the photo library is denied', async () => {
  const request = async (name) => (name === 'camera' ? 'granted' : 'denied');
  const { device } = renderImageForm(uploadedImage, { permissions: { request } });
  await choosePhoto();
  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();

  await pressControl('Take a photo');

  expect(device.imagePicker.pickImage.mock.calls).toEqual([['camera']]);
});
