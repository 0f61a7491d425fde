import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);
export const SessionContext = createContext(null);
export const ThemeContext = createContext(null);
/** The open account's `store` and `sync`, with the `snackbar`, `overlays` and `taskDrag` stores. */
export const WorkspaceContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
export const useSession = () => useContext(SessionContext);
export const useTheme = () => useContext(ThemeContext);
export const useWorkspace = () => useContext(WorkspaceContext);
