import {keyBy, omit} from 'es-toolkit';
import {nanoid} from 'nanoid';

const createFavorite = item => ({
  id: nanoid(),
  itemKind: item.kind,
  itemId: item.id,
  createdAt: new Date().toISOString(),
});

export const createFavoritesSlice = (set, get) => ({
  // Keyed by item id, in insertion order.
  favorites: {},

  addFavorites: items =>
    set(({favorites}) => {
      const additions = items
        .filter(item => !favorites[item.id])
        .map(createFavorite);
      return {
        favorites: {
          ...favorites,
          ...keyBy(additions, favorite => favorite.itemId),
        },
      };
    }),

  toggleFavorite: item => {
    const {favorites, addFavorites} = get();
    if (favorites[item.id]) {
      set({favorites: omit(favorites, [item.id])});
    } else {
      addFavorites([item]);
    }
  },
});
