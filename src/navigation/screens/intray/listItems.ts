import type {Intray, Message, MessageSection} from 'src/apis/generatedApi';

type HeaderItem = {
  id: string;
  title: string | undefined;
  hasArchiveAll: boolean;
};

export type ListItem = Message | HeaderItem;

const SECTION_TITLES: Record<MessageSection, string> = {
  paused: 'Paused',
  released: 'Latest release',
  held: 'Arriving at release',
  earlier: 'Earlier',
};

export const isHeaderItem = (item: ListItem): item is HeaderItem =>
  'title' in item;

const getSectionTitle = (
  intray: Intray,
  section: MessageSection,
  isFirstSection: boolean,
): string | undefined => {
  if (section !== 'earlier' || !isFirstSection) return SECTION_TITLES[section];
  // "Earlier" needs a section to be earlier than.
  return intray === 'now' ? undefined : 'In your inbox';
};

/**
 * Inserts a header before each section, even an untitled one: FlashList keeps
 * its first visible item in position, so new mail would otherwise be inserted
 * out of view, above the first row.
 */
export const buildListItems = (
  intray: Intray,
  messages: Message[],
): ListItem[] => {
  const firstReleasedSection = messages.find(
    ({section}) => section !== 'held',
  )?.section;
  const items: ListItem[] = [];

  messages.forEach((message, index) => {
    const {section} = message;
    if (section !== messages[index - 1]?.section) {
      items.push({
        id: index === 0 ? 'header-top' : `header-${section}`,
        title: getSectionTitle(intray, section, index === 0),
        hasArchiveAll: section === firstReleasedSection,
      });
    }
    items.push(message);
  });
  return items;
};
