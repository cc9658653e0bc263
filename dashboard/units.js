import { create } from "zustand";
import { persist } from "zustand/middleware";

const useUnitStore = create(persist(() => ({ unitSystem: "metric" }), { name: "sillmark-units" }));

export const useUnitSystem = () => useUnitStore((state) => state.unitSystem);

export const setUnitSystem = (unitSystem) => useUnitStore.setState({ unitSystem });
