const URI_PATTERN = /\b[a-z]+:\/\/\S+/g;
/** A path can contain spaces, so it extends to the end of the line. */
const PATH_PATTERN = /(?:\/(?:private|var|storage|mnt|data|tree)\/|\bNSFilePath=).*/g;
/** System errors quote file and volume names, with the marks of the phone's language. */
const QUOTED_NAME_PATTERN = /[“”„«»「‘].*[”“»«」’]/g;

/** Removes the parts of a technical message that can hold a name which the user chose. */
export function redactMessage(message: string): string {
  return message
    .replace(URI_PATTERN, '<uri>')
    .replace(PATH_PATTERN, '<path>')
    .replace(QUOTED_NAME_PATTERN, '<name>');
}
