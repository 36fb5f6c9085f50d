import { useStore } from 'zustand';
import { getOfferingIndex, type Offering, type OfferingIndex } from '@/domain/offering';
import type { PersonalData } from '@/domain/personalData';
import type { DeviceState } from '@/store/deviceStore';
import { useAppContext } from './useAppContext';

// A selector must return a primitive or a stored reference. Its component renders when that value changes.

export function usePersonalData<Value>(selectValue: (data: PersonalData) => Value): Value {
  return useStore(useAppContext().personalStore.state, ({ data }) => selectValue(data));
}

export function useDeviceState<Value>(selectValue: (state: DeviceState) => Value): Value {
  return useStore(useAppContext().deviceStore, selectValue);
}

export function useOfferings(): Offering[] {
  return useStore(useAppContext().catalogueStore.state, ({ data }) => data.offerings);
}

export function useOfferingIndex(): OfferingIndex {
  return getOfferingIndex(useOfferings());
}
