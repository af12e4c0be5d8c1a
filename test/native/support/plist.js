import { XMLParser } from 'fast-xml-parser';

import { readText } from './projectFiles';

function convertDictionary(children) {
  const dictionary = {};
  for (let index = 0; index < children.length; index += 2) {
    dictionary[convertElement(children[index])] = convertElement(
      children[index + 1],
    );
  }
  return dictionary;
}

function convertElement(element) {
  const [[tagName, children]] = Object.entries(element);
  switch (tagName) {
    case 'dict':
      return convertDictionary(children);
    case 'array':
      return children.map(convertElement);
    case 'key':
    case 'string':
      return children[0]?.['#text'] ?? '';
    case 'true':
      return true;
    case 'false':
      return false;
    default:
      throw new Error(`Unsupported plist element <${tagName}>`);
  }
}

export function readPlist(relativePath) {
  const parser = new XMLParser({ preserveOrder: true, parseTagValue: false });
  const elements = parser.parse(readText(relativePath), true);
  return convertElement(elements.find(element => element.plist).plist[0]);
}
