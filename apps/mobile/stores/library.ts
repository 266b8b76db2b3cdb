import { NO_FILTERS, type Filters } from '@veteran-fitness/core/ranking';
import { create } from 'zustand';
import { whenMemberLeaves } from './auth';

interface LibraryQuery {
  q: string;
  filters: Filters;
}

const EVERYTHING: LibraryQuery = { q: '', filters: NO_FILTERS };

/** The one search and the one set of filters that Exercises and Routines share. */
export const useLibraryQuery = create<LibraryQuery>(() => EVERYTHING);

export function clearLibraryQuery(): void {
  useLibraryQuery.setState(EVERYTHING);
}

whenMemberLeaves(clearLibraryQuery);
