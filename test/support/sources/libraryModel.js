// The oracle of the sync simulation: what one device must show. It imports nothing from the product.
// A register is `{value, timeMs, deviceId, editTimeMs}`. A copy is one origin of a workout; its key is
// `<workout> <series>`, since each has a series that no other has.

const RETENTION_MS = 30 * 24 * 3_600_000;
const EMPTY_REGISTER = { value: null, timeMs: 0, deviceId: '', editTimeMs: null };

const isLater = (a, b) => (a.timeMs === b.timeMs ? a.deviceId > b.deviceId : a.timeMs > b.timeMs);
const isLivenessName = name => /^(import|deleted) /.test(name);

export class LibraryModel {
  /** Registers by subject and name. A subject is a copy, `profile` or a shoe. */
  subjects = new Map();
  deletedAtMsByCopy = new Map();

  constructor(deviceId, getTimeMs) {
    Object.assign(this, { deviceId, getTimeMs });
  }

  getRegisters(subject) {
    if (!this.subjects.has(subject)) this.subjects.set(subject, new Map());
    return this.subjects.get(subject);
  }

  getRegister = (subject, name) => this.getRegisters(subject).get(name) ?? EMPTY_REGISTER;

  /** Returns what revertWrites takes. `editTimeMs` defaults to the time of the write. */
  writeValue(subject, name, value, editTimeMs) {
    const previous = this.getRegister(subject, name);
    const timeMs = Math.max(this.getTimeMs(), previous.timeMs + 1);
    const register = {
      value,
      timeMs,
      deviceId: this.deviceId,
      editTimeMs: editTimeMs === undefined ? timeMs : editTimeMs,
    };
    this.getRegisters(subject).set(name, register);
    return { subject, name, register, previous };
  }

  writeValues = (subjects, values) =>
    subjects.flatMap(subject =>
      Object.entries(values).map(([name, value]) => this.writeValue(subject, name, value)),
    );

  revertWrites(writes) {
    for (const { subject, name, register, previous } of writes) {
      const { value, editTimeMs } = this.getRegister(subject, name);
      if (value === register.value && editTimeMs === register.editTimeMs)
        this.writeValue(subject, name, previous.value, previous.editTimeMs);
    }
  }

  listBatches = copy =>
    [...this.getRegisters(copy)].flatMap(([name, { value }]) =>
      name.startsWith('import ') && value ? name.slice(7) : [],
    );

  importCopy(copy, batch) {
    this.getRegisters(copy).set('track', { ...EMPTY_REGISTER, value: true, timeMs: 1 });
    this.writeValue(copy, `import ${batch}`, 'live', null);
  }

  /** A new copy takes the shoes of the activity that it joins, as a value that any edit outranks. */
  importFile(copy, batch) {
    const isNew = !this.hasTrack(copy);
    this.importCopy(copy, batch);
    const group = this.listGroups({ isLive: true }).find(copies => copies.includes(copy));
    const value = this.resolveValue(group, 'shoe');
    if (isNew && value && this.getRegister(copy, 'shoe').editTimeMs === null)
      this.getRegisters(copy).set('shoe', { value, timeMs: 1, deviceId: value, editTimeMs: null });
  }

  /** `deletion` is `later` or `now`. */
  deleteCopies = (copies, deletion) =>
    copies.flatMap(copy =>
      this.listBatches(copy).map(batch =>
        this.writeValue(copy, `deleted ${batch}`, deletion, null),
      ),
    );

  hasTrack = copy => this.getRegister(copy, 'track').value !== null;

  isLive = copy => {
    const isEdited = [...this.getRegisters(copy).values()].some(
      ({ editTimeMs }) => editTimeMs !== null,
    );
    const counts = batch =>
      !this.getRegister(copy, `deleted ${batch}`).value &&
      (isEdited || this.getRegister(copy, `import ${batch}`).value === 'live');
    return this.hasTrack(copy) && this.listBatches(copy).some(counts);
  };

  listCopies = () =>
    [...this.subjects.keys()].filter(subject => this.listBatches(subject).length > 0).sort();

  purgeCopy(copy) {
    const registers = this.getRegisters(copy);
    for (const name of registers.keys()) if (!isLivenessName(name)) registers.delete(name);
  }

  purgeDueCopies() {
    for (const copy of this.listCopies()) {
      if (this.isLive(copy)) {
        this.deletedAtMsByCopy.delete(copy);
        continue;
      }
      if (!this.deletedAtMsByCopy.has(copy)) this.deletedAtMsByCopy.set(copy, this.getTimeMs());
      const isErased = this.listBatches(copy).every(
        batch => this.getRegister(copy, `deleted ${batch}`).value === 'now',
      );
      if (isErased || this.getTimeMs() >= this.deletedAtMsByCopy.get(copy) + RETENTION_MS)
        this.purgeCopy(copy);
    }
  }

  mergeSubjects(subjects) {
    for (const [subject, registers] of subjects) {
      for (const [name, register] of registers)
        if (isLater(register, this.getRegister(subject, name)))
          this.getRegisters(subject).set(name, register);
    }
  }

  exportBackup() {
    const backup = new LibraryModel();
    backup.mergeSubjects(this.subjects);
    for (const copy of backup.listCopies()) if (!backup.isLive(copy)) backup.purgeCopy(copy);
    return backup;
  }

  restoreBackup(backup, batch) {
    const liveCopies = [this, backup].flatMap(model => model.listCopies().filter(model.isLive));
    this.mergeSubjects(backup.subjects);
    for (const copy of liveCopies) if (!this.isLive(copy)) this.importCopy(copy, batch);
  }

  /** The value that was edited last among `subjects`. */
  resolveValue(subjects, name) {
    const registers = subjects.flatMap(subject => this.getRegisters(subject).get(name) ?? []);
    const compareValues = (a, b) => (JSON.stringify(a.value) < JSON.stringify(b.value) ? -1 : 1);
    registers.sort((a, b) => a.editTimeMs - b.editTimeMs || compareValues(a, b));
    return registers.at(-1)?.value ?? null;
  }

  /** The sorted keys of the registers `<prefix> <key>` that are set among `subjects`. */
  listKeys(subjects, prefix) {
    const names = new Set(subjects.flatMap(subject => [...this.getRegisters(subject).keys()]));
    return [...names]
      .filter(name => name.startsWith(`${prefix} `) && this.resolveValue(subjects, name))
      .map(name => name.slice(prefix.length + 1))
      .sort();
  }

  /** The copies of each activity, live or in Recently deleted. Only a pair is ever separated. */
  listGroups({ isLive }) {
    const copies = this.listCopies().filter(
      copy => this.hasTrack(copy) && this.isLive(copy) === isLive,
    );
    return [...new Set(copies.map(copy => copy.split(' ')[0]))].flatMap(workout => {
      const group = copies.filter(copy => copy.startsWith(`${workout} `));
      return this.resolveValue(group, 'link') === 'distinct' ? group.map(copy => [copy]) : [group];
    });
  }

  describeGroup = group => ({
    copies: group,
    title: this.resolveValue(group, 'title') ?? 'Morning run',
    rpe: this.resolveValue(group, 'rpe'),
    shoeId: this.resolveValue(group, 'shoe'),
    tags: this.listKeys(group, 'tag'),
    notes: this.listKeys(group, 'note'),
    endS: Math.min(...this.listKeys(group, 'trim').map(Number)),
  });
}
