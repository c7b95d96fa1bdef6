import account from './account.json';
import common from './common.json';
import editor from './editor.json';
import home from './home.json';
import photos from './photos.json';
import search from './search.json';
import settings from './settings.json';
import transfer from './transfer.json';

export default {
  account,
  common,
  editor,
  home,
  photos,
  search,
  settings,
  transfer,
};
