import { DOMParser, onErrorStopParsing, XMLSerializer, type Element } from '@xmldom/xmldom';
import type { Labels } from '../labels/steps';
import { lowerOf, tidyText } from '../labels/text';

const NAMESPACES = {
  rdf: 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
  dc: 'http://purl.org/dc/elements/1.1/',
};

const EMPTY_PACKET = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="${NAMESPACES.rdf}"><rdf:Description rdf:about=""/></rdf:RDF></x:xmpmeta>`;
const WRAPPER_AND_PADDING = /<\?(?:xpacket|xml) [^>]*>|[\0\ufeff]/g;
const NOT_XML = /[\ufffe\uffff]/g;

export const xmlParser = () => new DOMParser({ onError: onErrorStopParsing });

/** Sets `dc:title`, adds to `dc:subject`, and keeps all else. Throws if the packet is not XML. */
export function mergeIntoXmp(packet: string | null, { name, tags }: Labels): string {
  const source = packet?.replace(WRAPPER_AND_PADDING, '').trim() || EMPTY_PACKET;
  const xml = xmlParser().parseFromString(source, 'text/xml');
  const [rdf] = xml.getElementsByTagNameNS(NAMESPACES.rdf, 'RDF');

  type Name = [prefix: keyof typeof NAMESPACES, local: string];
  const all = (parent: Element, [prefix, local]: Name) => [
    ...parent.getElementsByTagNameNS(NAMESPACES[prefix], local),
  ];
  const append = (parent: Element, [prefix, local]: Name) =>
    parent.appendChild(xml.createElementNS(NAMESPACES[prefix], `${prefix}:${local}`)) as Element;
  const ensure = (parent: Element, child: Name) => all(parent, child)[0] ?? append(parent, child);

  function listOf(field: string, kind: 'Alt' | 'Bag'): Element {
    const property =
      all(rdf, ['dc', field]).find((element) => element.parentNode?.parentNode === rdf) ??
      append(ensure(rdf, ['rdf', 'Description']), ['dc', field]);
    const [present] = all(property, ['rdf', '*']);
    if (present) return present;

    // Some writers put bare text where a list belongs.
    const bare = property.textContent?.trim();
    property.textContent = '';
    const list = append(property, ['rdf', kind]);
    if (bare) append(list, ['rdf', 'li']).textContent = bare;
    return list;
  }

  if (name !== null) {
    const titles = listOf('title', 'Alt');
    const isDefault = (item: Element) =>
      (item.getAttribute('xml:lang') ?? 'x-default') === 'x-default';
    const title = all(titles, ['rdf', 'li']).find(isDefault) ?? append(titles, ['rdf', 'li']);
    title.setAttribute('xml:lang', 'x-default');
    title.textContent = name.replace(NOT_XML, '');
  }

  for (const tag of tags) {
    const subjects = listOf('subject', 'Bag');
    const present = all(subjects, ['rdf', 'li']).map((item) => tidyText(item.textContent ?? ''));
    if (present.map(lowerOf).includes(lowerOf(tag))) continue;
    append(subjects, ['rdf', 'li']).textContent = tag.replace(NOT_XML, '');
  }

  const merged = new XMLSerializer().serializeToString(xml);
  return `<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>${merged}<?xpacket end="w"?>`;
}
