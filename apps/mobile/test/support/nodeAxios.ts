import type { AxiosStatic } from 'axios';

/** Under the React Native presets, "axios" resolves to a build without Node's HTTP adapter. */
export const nodeAxios = jest.requireActual<AxiosStatic>('axios/dist/node/axios.cjs');
