import { act, screen } from '@testing-library/react-native';

import { PageEditorScreen } from '@/app/business/screens/PageEditorScreen';
import { HireMeEditorScreen } from '@/app/hireMe/screens/HireMeEditorScreen';
import { JobEditorScreen } from '@/app/jobs/screens/JobEditorScreen';
import { ProfileEditorScreen } from '@/app/profile/screens/ProfileEditorScreen';
import { buildBusinessPage } from '@/test/builders/business';
import { catalogueHandlers } from '@/test/builders/catalogue';
import { buildJob } from '@/test/builders/job';
import { buildDriver, buildEmployer } from '@/test/builders/user';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

const job = buildJob({ status: 'closed' });
const typedText = 'Night trunking';

const editors = [
  {
    name: 'profile',
    component: ProfileEditorScreen,
    user: buildDriver(),
    fieldLabel: 'Headline',
    submitLabel: 'Save profile',
    saveRoute: 'PUT /me/profile',
  },
  {
    name: 'hire-me card',
    component: HireMeEditorScreen,
    user: buildDriver(),
    fieldLabel: 'Headline',
    submitLabel: 'Post card',
    saveRoute: 'POST /me/hire-me-cards',
  },
  {
    name: 'job',
    component: JobEditorScreen,
    user: buildEmployer(),
    params: { jobId: job.id },
    fieldLabel: 'Job title',
    submitLabel: 'Save changes',
    saveRoute: 'PUT /jobs/:id',
  },
  {
    name: 'business page',
    component: PageEditorScreen,
    user: buildEmployer(),
    params: { pageId: 'page-1' },
    fieldLabel: 'Business name',
    submitLabel: 'Save page',
    saveRoute: 'PUT /business-pages/:id',
  },
];

describe.each(editors)('the $name editor', (editor) => {
  const { component, user, params, fieldLabel, submitLabel, saveRoute } = editor;

  async function openEditor() {
    const handlers = {
      ...catalogueHandlers,
      'GET /me/hidden-businesses': { items: [], suggestions: [] },
      'GET /me/pages': { items: [job.business] },
      'GET /jobs/:id': job,
      'GET /business-pages/:id': buildBusinessPage(),
      [saveRoute]: {},
    };
    const context = renderScreen(component, { user, params, handlers });
    await screen.findByLabelText(fieldLabel);
    return context;
  }

  it('asks for a connection although its data is cached, then opens by itself', async () => {
    const { navigation, setOffline } = await openEditor();
    const routeName = navigation.getCurrentRoute().name;
    act(() => navigation.goBack());
    setOffline(true);

    act(() => navigation.navigate(routeName, params));
    expect(await screen.findByText('Connect to the internet to load this.')).toBeOnTheScreen();
    setOffline(false);

    expect(await screen.findByLabelText(fieldLabel)).toBeOnTheScreen();
  });

  it('keeps typed text for Retry while the connection flaps', async () => {
    const { api, setOffline } = await openEditor();
    await enterText(fieldLabel, typedText);
    api.setOffline(true);
    await pressControl(submitLabel);
    setOffline(true);
    // The signal returns too briefly for the refetch to succeed.
    setOffline(false);
    await act(async () => api.setOffline(true));
    expect(screen.getByText(/Check your connection and try again/)).toBeOnTheScreen();

    setOffline(true);
    setOffline(false);
    await pressControl('Retry');

    expect(Object.values(api.getRequests(saveRoute)[1].body)).toContain(typedText);
  });
});
