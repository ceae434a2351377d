import {createTestServices} from '../../test/createTestServices';
import {MemoryStorage} from '../../test/MemoryStorage';
import {createAppStore} from './appStore';
import {installIdAtom} from './installId';
import {needsAtom, updateProfileAtom} from './profile';
import {recentSearchesAtom} from './recentSearches';
import {migrateStorage} from './storage';

describe('persisted atoms', () => {
  it('keep a change across a restart', () => {
    const services = createTestServices();

    createAppStore(services).set(updateProfileAtom, {needs: ['shower']});

    expect(createAppStore(services).get(needsAtom)).toEqual(['shower']);
  });

  it('keep the installId across a restart', () => {
    const services = createTestServices();

    const firstInstallId = createAppStore(services).get(installIdAtom);

    expect(createAppStore(services).get(installIdAtom)).toBe(firstInstallId);
  });

  it.each(['[{"id": "trunc', '{"unexpected": true}', ''])(
    'reset only the value that is corrupt: %j',
    corruptText => {
      const services = createTestServices({profile: {needs: ['shower']}});
      services.storage.set('recentSearches', corruptText);

      const store = createAppStore(services);

      expect([store.get(recentSearchesAtom), store.get(needsAtom)]).toEqual([
        [],
        ['shower'],
      ]);
    },
  );
});

describe('migrateStorage', () => {
  it('gives a new install the current version without migrating', () => {
    const storage = new MemoryStorage();

    migrateStorage(storage, [target => target.set('profile', 'migrated')]);

    expect(Object.fromEntries(storage.values)).toEqual({storageVersion: '2'});
  });

  it('runs each migration after the stored version once', () => {
    const storage = new MemoryStorage();
    storage.set('storageVersion', '2');
    const appliedVersions: number[] = [];
    const migrations = [2, 3, 4].map(
      version => () => appliedVersions.push(version),
    );

    migrateStorage(storage, migrations);
    migrateStorage(storage, migrations);

    expect(appliedVersions).toEqual([3, 4]);
  });
});
