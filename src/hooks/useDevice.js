import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** @returns {import('../types/device').Device} */
export default function useDevice() {
  return useContext(DeviceContext);
}
