import MiniSearch from 'minisearch';
import {normalizeText} from './spelling';

const MAX_RESULT_COUNT = 50;

const getText = item => `${item.hindi} ${item.roman} ${item.english}`;

export const createSearchIndex = items => {
  const miniSearch = new MiniSearch({
    fields: ['text'],
    tokenize: text => normalizeText(text).split(' '),
  });
  miniSearch.addAll(items.map((item, id) => ({id, text: getText(item)})));
  return {items, miniSearch};
};

export const searchItems = ({items, miniSearch}, query) =>
  miniSearch
    .search(query, {prefix: true, combineWith: 'AND'})
    .slice(0, MAX_RESULT_COUNT)
    .map(result => items[result.id]);

export const filterItems = (items, query) => {
  const text = normalizeText(query);
  return text
    ? items.filter(item => normalizeText(getText(item)).includes(text))
    : items;
};
