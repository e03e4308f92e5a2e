import { createNotices } from './notices';

describe('createNotices', () => {
  it('queues a repeated message once', () => {
    const notices = createNotices();

    notices.showNotice({ tone: 'info', message: 'Saved' });
    notices.showNotice({ tone: 'info', message: 'Saved' });

    expect(notices.state.getState().queue).toHaveLength(1);
  });

  it('keeps later notices when the first is dismissed', () => {
    const notices = createNotices();
    notices.showNotice({ tone: 'info', message: 'Saved' });
    notices.showNotice({ tone: 'info', message: 'Deleted' });

    notices.dismissNotice(notices.state.getState().queue[0]!.id);

    expect(notices.state.getState().queue).toMatchObject([{ message: 'Deleted' }]);
  });
});

it('replaces a queued notice of the same topic', () => {
  const notices = createNotices();

  notices.showNotice({ tone: 'info', topic: 'dial', message: 'First' });
  notices.showNotice({ tone: 'info', topic: 'dial', message: 'Second' });

  expect(notices.state.getState().queue).toMatchObject([{ message: 'Second' }]);
});
