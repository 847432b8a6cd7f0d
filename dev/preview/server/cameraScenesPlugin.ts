import type { Plugin } from 'vite';

import { drawScene } from '../../seed/scenes';

const MODULE_ID = 'virtual:camera-scenes';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;

// The seed data has other pictures of these items, so the server suggests their names.
const DRAWING_NAMES = [
  'top-hat',
  'violin',
  'mantelpiece-clock',
  'dress',
  'radio',
  'amphora',
  'couch-and-lamp',
  'telephone',
  'crown',
  'teapot',
];

/** Provides the fake camera's scenes without bundling the 25 MB set of drawings. */
export function createCameraScenesPlugin(): Plugin {
  return {
    name: 'camera-scenes',
    resolveId: id => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    load(id) {
      if (id !== RESOLVED_MODULE_ID) {
        return null;
      }
      const scenes = DRAWING_NAMES.map((name, index) => drawScene(name, index));
      return `export default ${JSON.stringify(scenes)};`;
    },
  };
}
