import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { zInspection } from '../api/generated/zod.gen';
import { createPropertyKey } from '../services/account';
import { isSameUrl } from '../services/pageUrl';
import type { Inspection, PropertyRef } from '../types';

const MAX_INSPECTIONS_PER_PROPERTY = 50;
const NO_INSPECTIONS: Inspection[] = [];

export const zRecentInspections = z.array(zInspection);

const initialState: Record<string, Inspection[]> = {};

/** Holds the latest inspection of each URL, last added first, by property. */
export const inspectionsSlice = createSlice({
  name: 'inspections',
  initialState,
  reducers: {
    urlInspected(
      lists,
      {
        payload: { property, inspection },
      }: PayloadAction<{ property: PropertyRef; inspection: Inspection }>,
    ) {
      const key = createPropertyKey(property);
      const otherInspections = (lists[key] ?? []).filter(
        ({ url }) => !isSameUrl(url, inspection.url),
      );
      lists[key] = [inspection, ...otherInspections].slice(
        0,
        MAX_INSPECTIONS_PER_PROPERTY,
      );
    },
  },
  selectors: {
    selectRecentInspections: (lists, property: PropertyRef) =>
      lists[createPropertyKey(property)] ?? NO_INSPECTIONS,
  },
});

export const { urlInspected } = inspectionsSlice.actions;
export const { selectRecentInspections } = inspectionsSlice.selectors;
