import type {Unsubscribe} from '@/utils/Emitter';

/** The extension of a file in the inbox. A `jpg` belongs to a `share`. */
export type InboxKind = 'link' | 'share' | 'jpg' | 'command';

export interface InboxEntry {
  name: string;
  content: string;
}

export interface InboxDirectory {
  listNames(): Promise<string[]>;
  readFile(name: string): Promise<string>;
  removeFile(name: string): Promise<void>;
  subscribeToChanges(listener: () => void): Unsubscribe;
}

/**
 * Native code writes what arrives from outside to a file named `<time>-<UUID>.<kind>`. So nothing is
 * lost while JavaScript is not running, the keychain is locked or the user is signed out.
 */
export class Inbox {
  constructor(private directory: InboxDirectory) {}

  /** Handles each entry once, oldest first. An entry whose handler fails is tried at the next change. */
  subscribe(
    kind: InboxKind,
    handleEntry: (entry: InboxEntry) => Promise<void>,
  ): Unsubscribe {
    const handledNames = new Set<string>();
    let isSubscribed = true;

    const handleName = async (name: string) => {
      const content = await this.directory.readFile(name);
      if (isSubscribed) {
        await handleEntry({name, content});
        handledNames.add(name);
      }
    };
    const scanDirectory = async () => {
      for (const name of await this.listNames(kind)) {
        if (!handledNames.has(name)) {
          await handleName(name).catch(console.warn);
        }
      }
    };

    let lastScan = Promise.resolve();
    const scheduleScan = () => {
      lastScan = lastScan.then(scanDirectory).catch(console.warn);
    };
    const unsubscribe = this.directory.subscribeToChanges(scheduleScan);
    scheduleScan();
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  removeEntry(name: string): Promise<void> {
    return this.directory.removeFile(name);
  }

  async removeEntries(kind: InboxKind): Promise<void> {
    const names = await this.listNames(kind);
    await Promise.all(names.map(name => this.removeEntry(name)));
  }

  private async listNames(kind: InboxKind): Promise<string[]> {
    const names = await this.directory.listNames();
    return names.filter(name => name.endsWith(`.${kind}`)).sort();
  }
}
