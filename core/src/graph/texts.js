import { Column } from './column.js';

/** Collects the distinct texts of a graph. Id 0 stands for an absent text. */
export function createTextTable() {
  const idsByText = new Map();
  const textOffsets = new Column(Uint32Array);
  const codeUnits = new Column(Uint16Array);

  function addText(text = '') {
    if (!idsByText.has(text)) {
      idsByText.set(text, idsByText.size);
      for (let index = 0; index < text.length; index++) codeUnits.push(text.charCodeAt(index));
      textOffsets.push(codeUnits.length);
    }
    return idsByText.get(text);
  }

  function getSections() {
    return { textOffsets: textOffsets.toArray(), codeUnits: codeUnits.toArray() };
  }

  textOffsets.push(0);
  addText('');
  return { addText, getSections };
}

/** The text of `graph` with the id `textId`, or undefined for id 0. */
export function getText(graph, textId) {
  if (textId === 0) return undefined;
  const { codeUnits, textOffsets } = graph;
  return String.fromCharCode.apply(
    null,
    codeUnits.subarray(textOffsets[textId], textOffsets[textId + 1]),
  );
}
