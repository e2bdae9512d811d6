import { useMemo, useRef, useState } from 'react';
import { pickFile } from '../device/files';
import { queryDatabase } from '../device/foreignDatabase.js';
import { fileTables } from '../learning/wordFiles/fileTables.js';
import { checkFileSize, ImportRefusal } from '../learning/wordFiles/limits.js';
import { checkedRow, readRows, sortRows } from '../learning/wordFiles/rows.js';
import { textTable } from '../learning/wordFiles/textTable.js';
import { pairKey } from '../learning/wordRules.js';
import { importWords } from '../storage/lists.js';
import { readKeptPairs } from '../storage/words.js';
import { useStore } from './storage.js';
import { useSections } from './useSections.js';
import { useSave } from './useStored.js';

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

/**
 * An import, from a text or file through its `preview` to saving. `progress` is a share while it is
 * at work and otherwise null, and `refusal` says why the last text or file could not be read.
 */
export function useImport() {
  const store = useStore();
  const save = useSave();
  const sections = useSections();
  const [draft, setDraft] = useState(null);
  const [progress, setProgress] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const isBusy = useRef(false);
  const preview = useMemo(
    () => draft && { ...draft, ...sortRows(draft.rows, draft.kept) },
    [draft],
  );

  async function alone(work) {
    if (isBusy.current) return undefined;
    isBusy.current = true;
    setProgress(0);
    await letScreenDraw();
    return work().finally(() => {
      isBusy.current = false;
      setProgress(null);
    });
  }

  function onProgress(share) {
    setProgress(share);
    return letScreenDraw();
  }

  const keptAmong = (rows) => store.read(readKeptPairs, rows.map(pairKey));

  const open = (getTables, fileName, isSwapped = false) =>
    alone(async () => {
      try {
        const tables = await getTables();
        const read = await readRows(tables, { isSwapped, onProgress });
        setDraft({ ...read, tables, fileName, isSwapped, kept: await keptAmong(read.rows) });
        setRefusal(null);
      } catch (error) {
        setRefusal(
          error instanceof ImportRefusal ? error.message : `It could not be read. ${error.message}`,
        );
      }
    });

  async function openFile() {
    const file = await pickFile();
    if (!file) return;
    await open(async () => {
      checkFileSize(file.size);
      return fileTables(new Uint8Array(await file.arrayBuffer()), queryDatabase);
    }, file.name);
  }

  /** Gives rows new fields: each change is `[row, fields]`, or with null fields leaves the row out. */
  async function mend(changes) {
    const mended = new Map(
      changes.map(([row, fields]) => [row.index, fields && checkedRow({ ...row, ...fields })]),
    );
    const found = await keptAmong([...mended.values()].filter(Boolean));
    setDraft((old) => ({
      ...old,
      rows: old.rows.map((row, index) => (mended.has(index) ? mended.get(index) : row)),
      kept: new Set([...old.kept, ...found]),
    }));
  }

  return {
    preview,
    progress,
    refusal,
    openFile,
    openText: (text) => open(() => [textTable(text)]),
    swap: () => open(() => draft.tables, draft.fileName, !draft.isSwapped),
    startOver: () => setDraft(null),
    mend,
    add: (title) =>
      alone(async () => {
        // In one list, a pair that the file has in two is a repeat.
        const rows = title ? draft.rows.map((row) => row && { ...row, list: title }) : draft.rows;
        const { words } = sortRows(rows, draft.kept);
        const options = { sections, onProgress: setProgress };
        return (await save(importWords, words, title, options)).value;
      }),
  };
}
