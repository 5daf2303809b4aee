import type { Notification } from '@handrail/contract';
import { createFixtureNotificationSource } from '../../../../dev/phone/fixtureNotificationSource';
import { createSimulatedPhone } from '../../../../dev/phone/simulatedPhone';
import { Announcer } from './Announcer';

function setUpAnnouncer() {
  const phone = createSimulatedPhone({ state: { notificationPermission: 'granted' } });
  const showNotification = jest.fn(phone.ports.notifications.showNotification);
  const fixtures: Notification[] = [];
  const source = createFixtureNotificationSource(fixtures);
  const announcer = new Announcer(source, { ...phone.ports.notifications, showNotification });

  function addFixture(title: string, fields?: Partial<Notification>) {
    const id = String(fixtures.length + 1);
    fixtures.push({
      id,
      title,
      body: 'Northwind',
      severity: 'warning',
      targetType: 'alert',
      targetId: id,
      read: false,
      createdAt: new Date(fixtures.length * 1000).toISOString(),
      version: 1,
      ...fields,
    });
  }

  return {
    phone,
    source,
    addFixture,
    announceNew: ({ hidesText = false } = {}) => announcer.announceNew(async () => hidesText),
    listShownTitles: () => showNotification.mock.calls.map(([{ title }]) => title),
  };
}

test('two polls at the same time show a notification once', async () => {
  const { addFixture, announceNew, listShownTitles } = setUpAnnouncer();
  addFixture('Disk full');

  await Promise.all([announceNew(), announceNew()]);

  expect(listShownTitles()).toEqual(['Disk full']);
});

test('a notification is not shown again after markAnnounced failed', async () => {
  const { source, addFixture, announceNew, listShownTitles } = setUpAnnouncer();
  jest.spyOn(source, 'markAnnounced').mockRejectedValueOnce(new Error('Connection lost'));
  addFixture('First');
  await expect(announceNew()).rejects.toThrow('Connection lost');

  addFixture('Second');
  await announceNew();

  expect(listShownTitles()).toEqual(['First', 'Second']);
});

test('a burst is its two most severe notifications and a count', async () => {
  const { addFixture, announceNew, listShownTitles } = setUpAnnouncer();
  addFixture('Disk full', { severity: 'critical' });
  for (let number = 1; number <= 40; number += 1) addFixture(`Warning ${number}`);

  await announceNew();
  await announceNew();

  expect(listShownTitles()).toEqual(['39 more notifications', 'Warning 40', 'Disk full']);
});

test('with hidden text, several notifications are one that opens the list', async () => {
  const { phone, addFixture, announceNew } = setUpAnnouncer();
  addFixture('First');
  addFixture('Second');

  await announceNew({ hidesText: true });

  expect(phone.getState().notifications).toMatchObject([
    { title: '2 new notifications', data: { targetType: 'workspace', targetId: 'notifications' } },
  ]);
});

test('a reminder replaces the notification about the same record', async () => {
  const { phone, addFixture, announceNew } = setUpAnnouncer();
  addFixture('Raised', { targetId: '7' });
  await announceNew();

  addFixture('Reminder', { targetId: '7' });
  await announceNew();

  expect(phone.getState().notifications).toMatchObject([{ title: 'Reminder' }]);
});

test('what arrived while permission was denied is not shown once it is granted', async () => {
  const { phone, addFixture, announceNew, listShownTitles } = setUpAnnouncer();
  phone.controls.setNotificationPermission('denied');
  addFixture('Disk full');
  await announceNew();

  phone.controls.setNotificationPermission('granted');
  await announceNew();

  expect(listShownTitles()).toEqual([]);
});
