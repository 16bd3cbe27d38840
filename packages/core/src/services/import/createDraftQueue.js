const MAX_DRAFT_COUNT = 20;
const MAX_POINT_COUNT = 50_000;

/**
 * Stores the drafts of several files in one transaction, since a commit costs more than reading a
 * short file. A group, `{drafts, onSaved(outcomes), onFailed(error)}`, is one file's drafts.
 */
export function createDraftQueue(draftSaver, { saveOptions, onCommit, yieldIfDue }) {
  const groups = [];
  let draftCount = 0;
  let pointCount = 0;
  let runningSave = null;

  async function saveGroups(unsavedGroups) {
    const outcomes = [];
    function handleCommit(committedOutcomes) {
      outcomes.push(...committedOutcomes);
      while (outcomes.length >= unsavedGroups[0]?.drafts.length) {
        const { drafts, onSaved } = unsavedGroups.shift();
        onSaved(outcomes.splice(0, drafts.length));
      }
      onCommit(committedOutcomes);
    }
    try {
      const drafts = unsavedGroups.flatMap(group => group.drafts);
      await draftSaver.saveDrafts(drafts, { ...saveOptions, onCommit: handleCommit });
    } catch (error) {
      // Retrying each group separately confines the error to the file that causes it.
      if (unsavedGroups.length === 1) unsavedGroups[0].onFailed(error);
      else for (const group of unsavedGroups) await saveGroups([group]);
    }
  }

  // The database has a thread of its own, so the next files are read during the save.
  async function startSave() {
    await runningSave;
    await yieldIfDue();
    draftCount = pointCount = 0;
    runningSave = saveGroups(groups.splice(0));
  }

  async function flushGroups() {
    await startSave();
    await runningSave;
  }

  async function addGroup(group) {
    groups.push(group);
    draftCount += group.drafts.length;
    for (const { series } of group.drafts) pointCount += series.t?.length ?? 0;
    if (draftCount >= MAX_DRAFT_COUNT || pointCount >= MAX_POINT_COUNT) await startSave();
  }

  return { addGroup, flushGroups };
}
