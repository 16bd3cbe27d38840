import { useState } from 'react';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { useAddStreetMapMutation } from '../../data/detail/detailApi.js';

/** Returns `{pickStreetMap, isBusy, error}`. The picker's own copy of a large file counts as busy. */
export function useStreetMapPicker() {
  const { filePicker } = usePlatformAdapters();
  const [addStreetMap] = useAddStreetMapMutation();
  const [state, setState] = useState({ isBusy: false });

  async function pickAndAdd() {
    const files = await filePicker.pickFiles({ allowMultiple: false });
    try {
      if (files.length > 0) await addStreetMap(files[0]).unwrap();
    } finally {
      await filePicker.releaseFiles(files);
    }
  }

  function pickStreetMap() {
    setState({ isBusy: true });
    pickAndAdd().then(
      () => setState({ isBusy: false }),
      error => setState({ isBusy: false, error }),
    );
  }

  return { ...state, pickStreetMap };
}
