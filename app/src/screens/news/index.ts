import { NewsItemScreen } from './NewsItemScreen';
import { NewsScreen } from './NewsScreen';

export const newsScreens = { News: NewsScreen, NewsItem: NewsItemScreen };
