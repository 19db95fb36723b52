import { newId } from '@/services/device/ids';
import { summarize } from '@/services/records/attempts';
import { buildStore } from '@/store/buildStore';

import { attempts, pair, settings } from '../../../e2e/support/samples';
import released from '../fixtures/stored-1.json';
import { memoryStorage } from '../support/memoryStorage';

const writesToEnd = () => new Promise((resolve) => setTimeout(resolve));

async function launch(storage) {
  const store = buildStore(storage, newId);
  await store.getState().load();
  await writesToEnd();
  return store.getState;
}

const played = (changes) => ({ ...attempts(1)[0], id: newId(), ...changes });
const countOf = (app, activity = 'pickPrimes') => summarize(app().attempts, activity).count;

test('a fresh install has defaults, no notice and writes nothing', async () => {
  const storage = memoryStorage();
  const app = await launch(storage);
  expect(app()).toMatchObject({
    settings: settings(),
    pairs: [],
    attempts: [],
    loadFailed: false,
  });
  expect(storage.writes).toEqual([]);
});

test('what the first release stored loads whole', async () => {
  const app = await launch(memoryStorage(released));
  expect(app()).toMatchObject({ ...released, loadFailed: false });
  expect(summarize(app().attempts, 'pickPrimes')).toMatchObject({ count: 42, bestStars: 3 });
});

test('only the changed key is written, and it is there after a restart', async () => {
  const storage = memoryStorage();
  await (await launch(storage))().savePair({ a: 30, b: 20, label: null });
  expect(storage.writes).toEqual(['pairs']);
  const [saved] = (await launch(storage))().pairs;
  expect(saved).toMatchObject({ a: 30, b: 20 });
  expect(saved.id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test('nothing is written before loading ends, and an early change is kept', async () => {
  const storage = memoryStorage({ settings: settings({ holdMs: 1500 }) });
  const store = buildStore(storage, newId);
  await store.getState().changeSettings({ soundOn: false });
  expect(storage.writes).toEqual([]);
  await store.getState().load();
  await writesToEnd();
  expect(storage.peek('settings')).toEqual(settings({ holdMs: 1500, soundOn: false }));
});

describe('damaged data', () => {
  const CUT_OFF = JSON.stringify(released.attempts).slice(0, 150);

  describe.each(['settings', 'pairs', 'attempts'])('in %s', (key) => {
    test.each([CUT_OFF, '', 'null', '42', '"text"', '{"a":1}', '[[]]'])(
      'case %# costs only that key, and is noticed once',
      async (text) => {
        const storage = memoryStorage({ ...released, [key]: text });
        const fresh = key === 'settings' ? settings() : [];
        expect((await launch(storage))()).toMatchObject({
          ...released,
          [key]: fresh,
          loadFailed: true,
        });
        expect((await launch(storage))().loadFailed).toBe(false);
      }
    );
  });

  test('one bad record or setting leaves the good ones', async () => {
    const [good, other] = released.attempts;
    const storage = memoryStorage({
      settings: { ...released.settings, holdMs: 5 },
      pairs: [pair(1, 200), released.pairs[0], null, released.pairs[0]],
      attempts: [
        good,
        played({ stars: 9 }),
        played({ startedAt: '2027-02-31T00:00:00Z' }),
        played({ startedAt: '2027-02-01T00:00:00+99:99' }),
        other,
      ],
    });
    const kept = {
      settings: { ...released.settings, holdMs: 1000 },
      pairs: [released.pairs[0]],
      attempts: [good, other],
    };
    expect((await launch(storage))()).toMatchObject({ ...kept, loadFailed: true });
    expect((await launch(storage))()).toMatchObject({ ...kept, loadFailed: false });
  });
});

describe('a key whose read failed', () => {
  async function launchUnread() {
    const storage = memoryStorage(released);
    storage.failReads = true;
    return { storage, app: await launch(storage) };
  }

  test('gives defaults and the notice, and is left alone while it stays unreadable', async () => {
    const { storage, app } = await launchUnread();
    expect(app()).toMatchObject({ settings: settings(), attempts: [], loadFailed: true });
    await app().saveAttempt(played());
    expect(countOf(app)).toBe(1);
    expect(storage.writes).toEqual([]);
  });

  test('is merged with what happened meanwhile once it can be read', async () => {
    const { storage, app } = await launchUnread();
    await app().saveAttempt(played());
    await app().savePair({ a: 4, b: 6, label: null });
    await app().changeSettings({ animSpeed: 'normal' });
    storage.failReads = false;
    await app().saveAttempt(played());
    for (const state of [app, await launch(storage)]) {
      expect(countOf(state)).toBe(44);
      expect(state().pairs.map(({ a }) => a)).toEqual([30, 7, 4]);
      expect(state().settings).toEqual({ ...released.settings, animSpeed: 'normal' });
    }
  });

  test('is still cleared by "Clear all progress"', async () => {
    const { storage, app } = await launchUnread();
    await app().clearAttempts();
    expect(storage.peek('attempts')).toBeNull();
    expect(storage.peek('pairs')).toEqual(released.pairs);
  });
});

describe('writes', () => {
  test('one that fails is retried once', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    storage.failingWrites = 1;
    await app().changeSettings({ soundOn: false });
    expect(storage.peek('settings').soundOn).toBe(false);
  });

  test('one that fails twice is dropped silently, and the next write catches up', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    storage.failingWrites = 2;
    await app().saveAttempt(played());
    expect(storage.writes).toEqual(['attempts', 'attempts']);
    expect([storage.peek('attempts'), app().loadFailed]).toEqual([null, false]);
    await app().changeSettings({ soundOn: false });
    expect(storage.peek('attempts')).toHaveLength(1);
  });

  test('one waits for the next when a key that was read at launch cannot be read again', async () => {
    const storage = memoryStorage(released);
    const app = await launch(storage);
    storage.failReads = true;
    await app().saveAttempt(played());
    expect(storage.writes).toEqual([]);
    storage.failReads = false;
    await (await launch(storage))().saveAttempt(played());
    await app().changeSettings({ soundOn: true });
    expect(storage.peek('attempts')).toHaveLength(released.attempts.length + 2);
  });

  test('a change made while an earlier one is being written is kept', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    storage.writeDelays = [30];
    void app().clearAttempts();
    await writesToEnd();
    await app().saveAttempt(played());
    expect(storage.peek('attempts')).toHaveLength(1);
  });

  test('a slow write cannot land after a quick one', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    storage.writeDelays = [30];
    const slow = app().saveAttempt(played());
    await writesToEnd();
    await Promise.all([slow, app().saveAttempt(played())]);
    expect(storage.peek('attempts')).toHaveLength(2);
  });

  test('an attempt just after a clearing is kept, and a second clearing is not lost in the first', async () => {
    const storage = memoryStorage(released);
    const app = await launch(storage);
    const clearAndPlay = () => Promise.all([app().clearAttempts(), app().saveAttempt(played())]);
    await clearAndPlay();
    expect(storage.peek('attempts')).toHaveLength(1);
    storage.writeDelays = [30];
    void clearAndPlay();
    await writesToEnd();
    await app().clearAttempts();
    expect(storage.peek('attempts')).toBeNull();
  });

  test('damage in what has been cleared brings no notice', async () => {
    const app = buildStore(memoryStorage({ attempts: '[{' }), newId).getState;
    await app().clearAttempts();
    await app().load();
    expect(app().loadFailed).toBe(false);
  });

  test('a slow write and its retry cannot overtake a later one', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    storage.writeDelays = [30, 30];
    storage.failingWrites = 1;
    const slow = app().saveAttempt(played());
    await writesToEnd();
    await Promise.all([slow, app().clearAttempts()]);
    expect(storage.peek('attempts')).toBeNull();
  });
});

describe('two browser tabs', () => {
  test('keep each other’s attempts, pairs and settings', async () => {
    const storage = memoryStorage();
    const tabs = [await launch(storage), await launch(storage)];
    for (const [index, tab] of tabs.entries()) {
      await tab().saveAttempt(played());
      await tab().savePair({ a: 4, b: 6 + index, label: null });
      await tab().changeSettings(index ? { holdMs: 1500 } : { soundOn: false });
    }
    await tabs[0]().load();
    for (const app of [...tabs, await launch(storage)]) {
      expect(app().attempts.map(({ serial }) => serial)).toEqual([2, 1]);
      expect(app().pairs.map(({ b }) => b)).toEqual([6, 7]);
      expect(app().settings).toEqual(settings({ holdMs: 1500, soundOn: false }));
    }
  });

  test('notice a clearing that puts storage back as it was at launch', async () => {
    const storage = memoryStorage();
    const [first, second] = [await launch(storage), await launch(storage)];
    await first().saveAttempt(played());
    await second().clearAttempts();
    await first().saveAttempt(played());
    expect(storage.peek('attempts')).toHaveLength(1);
  });

  test('replace only the key that the other has changed', async () => {
    const storage = memoryStorage(released);
    const [first, second] = [await launch(storage), await launch(storage)];
    const { pairs } = first();
    await second().clearAttempts();
    await first().load();
    expect([first().attempts, first().pairs === pairs]).toEqual([[], true]);
  });

  test('do not bring back what the other cleared or deleted, or save one pair twice', async () => {
    const storage = memoryStorage(released);
    const [first, second] = [await launch(storage), await launch(storage)];
    await first().clearAttempts();
    await first().deletePair(released.pairs[0].id);
    await first().savePair({ a: 4, b: 6, label: null });
    await second().updateAttempt(released.attempts[0]);
    await second().saveAttempt(played());
    await second().savePair({ a: 6, b: 4, label: null });
    expect(storage.peek('attempts')).toMatchObject([{ serial: 1 }]);
    expect(storage.peek('pairs').map(({ a }) => a)).toEqual([7, 4]);
  });
});

describe('the cap on attempts', () => {
  test('10,000 attempts without serials are counted exactly and then stored small', async () => {
    const many = attempts(10_000);
    many[5] = { ...many[5], stars: 3 };
    const storage = memoryStorage({ attempts: many });
    await (await launch(storage))().saveAttempt(played());
    const app = await launch(storage);
    expect(summarize(app().attempts, 'pickPrimes')).toMatchObject({ count: 2001, bestStars: 3 });
    expect(countOf(app, 'guided')).toBe(2000);
    expect(storage.peek('attempts')).toHaveLength(101);
  });

  test('the newest 20 stay newest first, even when the clock goes back', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    const backwards = attempts(3000).reverse();
    for (const { id, startedAt } of backwards) void app().saveAttempt(played({ id, startedAt }));
    await writesToEnd();
    const { count, recent } = summarize((await launch(storage))().attempts, 'pickPrimes');
    expect(count).toBe(3000);
    expect(recent.map(({ id }) => id)).toEqual(attempts(20).map(({ id }) => id));
  });

  test('saving an attempt again updates it and does not count it twice', async () => {
    const app = await launch(memoryStorage());
    const unfinished = played({ completed: false, stars: 0 });
    await app().saveAttempt(unfinished);
    await app().saveAttempt({ ...unfinished, completed: true, stars: 3 });
    expect(summarize(app().attempts, 'pickPrimes')).toMatchObject({ count: 1, bestStars: 3 });
  });
});
