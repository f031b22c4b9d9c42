import common from './common.json';
import data from './data.json';
import errors from './errors.json';
import failures from './failures.json';
import formats from './formats.json';
import home from './home.json';
import importing from './import.json';
import rules from './rules.json';
import servers from './servers.json';
import settings from './settings.json';

export default {
  common,
  data,
  errors,
  failures,
  formats,
  home,
  import: importing,
  rules,
  servers,
  settings,
};
