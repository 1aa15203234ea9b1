import path from "node:path";
import { Note } from "tonal";
import type { Instrument } from "@/audio/bank/manifest";
import { isPitchedLayer, LAYER_IDS, type LayerId } from "@/audio/soundscape/mix";

interface SourceDescription extends Omit<Instrument, "recordings"> {
    /** The note in the file name, or null on an unpitched layer. */
    namedMidiNote: number | null;
}

/** The longest instrument id that mixSchema stores. */
const MAX_ID_LENGTH = 40;
/** The greedy prefix selects the last note name, so "B3 Organ C4" is C4. */
const NOTE_PATTERN = /^(?<prefix>.*)(?<![\p{L}\d#♯♭])(?<noteName>[a-g][#♯b♭]?\d)(?!\d)(?<suffix>.*)$/iu;
/** The boundary in "CelloC3". */
const JOINED_NOTE_BOUNDARY = /(?<=\p{Ll})(?=[A-G][#♯b♭]?\d)/gu;
const TAKE_NUMBER_PATTERN = /(\btake\s*)?[(#]?\d+\)?\s*$/i;

/** Also accepts names such as "Pads", "03 Bell" and "Field Recordings". */
function parseLayerDirectory(directoryName: string): LayerId {
    const layer = LAYER_IDS.find((layerId) =>
        new RegExp(`\\b${layerId.replace(/s$/, "")}s?\\b`, "i").test(directoryName),
    );
    if (!layer) {
        throw new Error(`the file must be in a directory named after its layer: ${LAYER_IDS.join(", ")}`);
    }
    return layer;
}

function cleanLabel(text: string): string {
    return text.replace(/^[\s.,)\]-]+|[\s.,([-]+$/g, "").replace(/\s+/g, " ");
}

function parsePitchedName(baseName: string): Pick<SourceDescription, "label" | "namedMidiNote"> {
    const groups = baseName.replace(JOINED_NOTE_BOUNDARY, " ").match(NOTE_PATTERN)?.groups;
    if (!groups) {
        throw new Error('a file on a pitched layer needs a note in its name, such as "Cello C#3"');
    }
    const noteName = groups.noteName.toLowerCase().replace("♯", "#").replace("♭", "b");
    const label = cleanLabel(groups.prefix) || cleanLabel(groups.suffix.replace(TAKE_NUMBER_PATTERN, ""));
    return { label, namedMidiNote: Note.midi(noteName) };
}

/** Ids become Android resource names, so letters outside a-z are replaced by their code points. */
function createInstrumentId(label: string): string {
    const words =
        label
            .normalize("NFD")
            .toLowerCase()
            .replace(/[\u0300-\u036f]/g, "")
            .match(/[\p{L}\p{M}\d]+/gu) ?? [];
    const id = words.join("_").replace(/\W/g, (letter) => letter.charCodeAt(0).toString(36));
    if (id.length === 0 || id.length > MAX_ID_LENGTH) {
        throw new Error(
            `the instrument name "${label}" gives the id "${id}", which must have 1 to ${MAX_ID_LENGTH} characters`,
        );
    }
    return id;
}

/** Parses `layer/Instrument note.ext` or `layer/Instrument/note.ext`. */
export function parseSourcePath(relativePath: string): SourceDescription {
    const { dir, name } = path.parse(relativePath.normalize().replaceAll("_", " "));
    const [layerDirectory, instrumentDirectory] = dir.split(path.sep);
    const layer = parseLayerDirectory(layerDirectory);
    // A leading track number, as in "01 Cello C3", would make each file its own instrument.
    const baseName = name.replace(/^\d{1,2}[\s.-]+/, "");
    const parsed = isPitchedLayer(layer)
        ? parsePitchedName(baseName)
        : { label: cleanLabel(baseName.replace(TAKE_NUMBER_PATTERN, "")), namedMidiNote: null };
    const instrumentName = cleanLabel(instrumentDirectory ?? parsed.label) || layer;
    const label = instrumentName[0].toUpperCase() + instrumentName.slice(1);
    return { id: createInstrumentId(label), layer, label, namedMidiNote: parsed.namedMidiNote };
}
