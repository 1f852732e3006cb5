export interface SeriesVolume {
  name: string;
  position: number;
}

/** "Tides -- 2", "Tides, #2", "Tides (2)", "Tides ; bk. 2" or "Tides, Book 2". */
const VOLUME_PATTERN =
  /^(.*?\p{L})[\s,;:.(#[-]+(?:(?:book|bk|volume|vol|v|no|part|tome|band|bd)[\s.#]*)?(\d{1,2})[).\]]*$/iu;
/** An author's collected works are numbered too, but not in reading order. */
const COLLECTED_WORKS_PATTERN =
  /\b(works|writings|edition|collected|complete|oeuvres|werke|obras|opere|sobranie)\b|œuvres/i;

/** Returns null unless an edition's series statement has a name and a volume number. */
export function parseSeriesStatement(statement: string): SeriesVolume | null {
  const [, name, position] = VOLUME_PATTERN.exec(statement) ?? [];
  return name && !COLLECTED_WORKS_PATTERN.test(name) ? { name, position: Number(position) } : null;
}
