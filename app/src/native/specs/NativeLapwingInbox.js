// @flow
import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type InboxFile = { uri: string, name: string };

/**
 * The files that other apps have handed to this one. `Linking` does not serve: it ignores Android's
 * share intents, has no file names, and drops a URL that arrives with a new activity or scene while
 * JavaScript is already running.
 */
export interface Spec extends TurboModule {
  /** Returns the pending files and clears the queue. */
  +takeFiles: () => Promise<Array<InboxFile>>;
  /** Emitted only after the first `takeFiles` call. */
  +onFilesAdded: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('LapwingInbox'): Spec);
