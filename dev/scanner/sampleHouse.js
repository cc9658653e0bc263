import { createRectangleOutline, encodeRoom } from "./encodeRoom.js";

const LAYOUTS = [
  {
    name: "Living room",
    level: 0,
    outline: [
      [0, 0],
      [5.2, 0],
      [5.2, 4.2],
      [3.4, 4.2],
      [3.4, 7],
      [0, 7],
    ],
    cutOuts: [
      { type: "window", wall: 0, centreM: 2.6, size: [2.2, 1.3] },
      { type: "window", wall: 5, centreM: 1.6, size: [1.2, 1.2] },
      { type: "window", wall: 4, centreM: 1.7, size: [1.6, 1.2] },
      { type: "opening", wall: 1, centreM: 2.6, size: [1.5, 2.1] },
      { type: "door", wall: 3, centreM: 1.4, size: [0.81, 2.03] },
    ],
    objects: [
      { category: "sofa", position: [3, 2.3], size: [0.9, 0.8, 2.1] },
      { category: "table", position: [1.8, 2.3], size: [0.6, 0.42, 1.1] },
      { category: "fireplace", position: [0.2, 2.3], size: [0.4, 1.05, 1.4], confidence: "medium" },
      { category: "television", position: [0.06, 2.3], size: [0.08, 0.7, 1.2], baseM: 1.3 },
      { category: "chair", position: [0.9, 5.9], size: [0.75, 0.85, 0.75], confidence: "low" },
    ],
  },
  {
    name: "Kitchen",
    level: 0,
    outline: createRectangleOutline(5.32, 0, 9, 4.2),
    cutOuts: [
      { type: "window", wall: 0, centreM: 1.8, size: [1.4, 1], sillM: 1.1 },
      { type: "door", wall: 1, centreM: 3.3, size: [0.86, 2.03] },
      { type: "opening", wall: 3, centreM: 1.6, size: [1.5, 2.1] },
    ],
    objects: [
      { category: "refrigerator", position: [5.76, 0.36], size: [0.8, 1.78, 0.7] },
      { category: "dishwasher", position: [6.5, 0.31], size: [0.6, 0.9, 0.6], confidence: "medium" },
      { category: "sink", position: [7.26, 0.31], size: [0.9, 0.9, 0.6] },
      { category: "storage", position: [8.36, 0.31], size: [1.26, 0.9, 0.6] },
      { category: "stove", position: [8.67, 1.02], size: [0.64, 0.9, 0.76] },
      { category: "table", position: [7, 3], size: [1.2, 0.75, 0.8] },
      { category: "chair", position: [7, 2.3], size: [0.45, 0.9, 0.45], confidence: "low" },
    ],
  },
  {
    name: "Hall",
    level: 0,
    outline: createRectangleOutline(3.52, 4.32, 6.6, 7),
    cutOuts: [
      { type: "door", wall: 2, centreM: 1.5, size: [0.91, 2.03] },
      { type: "door", wall: 3, centreM: 1.4, size: [0.81, 2.03] },
      { type: "door", wall: 1, centreM: 1.5, size: [0.71, 2.03] },
    ],
    objects: [{ category: "stairs", position: [5.3, 4.76], size: [2.2, 1.2, 0.85], confidence: "medium" }],
  },
  {
    name: "Bathroom",
    level: 0,
    outline: createRectangleOutline(6.72, 4.32, 9, 7),
    cutOuts: [
      { type: "window", wall: 1, centreM: 1.5, size: [0.6, 0.8], sillM: 1.3 },
      { type: "door", wall: 3, centreM: 1.18, size: [0.71, 2.03] },
    ],
    objects: [
      { category: "bathtub", position: [8.2, 4.71], size: [1.55, 0.55, 0.76] },
      { category: "toilet", position: [8.55, 6.64], size: [0.42, 0.75, 0.7] },
      { category: "sink", position: [7.5, 6.74], size: [0.7, 0.85, 0.5] },
    ],
  },
  {
    name: "Loft bedroom",
    level: 1,
    outline: createRectangleOutline(0, 0, 5.2, 7),
    floorY: 2.8,
    heightM: 1.4,
    gable: { walls: [1, 3], ridgeM: 3.5 },
    cutOuts: [
      { type: "window", wall: 3, centreM: 3.5, size: [1.6, 1.3] },
      { type: "door", wall: 1, centreM: 4.2, size: [0.81, 2.03] },
    ],
    objects: [
      { category: "bed", position: [2.4, 1.1], size: [1.6, 0.55, 2.1] },
      { category: "storage", position: [2.4, 6.7], size: [1.6, 0.85, 0.5], confidence: "low" },
    ],
  },
  {
    name: "Study",
    level: 1,
    outline: createRectangleOutline(5.32, 0, 9, 7),
    floorY: 2.8,
    heightM: 2.4,
    cutOuts: [
      { type: "window", wall: 0, centreM: 1.8, size: [1.4, 1.1] },
      { type: "window", wall: 1, centreM: 3.5, size: [1.4, 1.1] },
      { type: "door", wall: 3, centreM: 2.8, size: [0.81, 2.03] },
    ],
    objects: [
      { category: "table", position: [7.1, 0.4], size: [1.5, 0.74, 0.7] },
      { category: "chair", position: [7.1, 1.15], size: [0.55, 1, 0.55], confidence: "low" },
      { category: "storage", position: [8.8, 5.7], size: [0.35, 1.9, 1.6] },
    ],
  },
  {
    name: "Basement",
    level: -1,
    outline: createRectangleOutline(0, 0, 9, 7),
    floorY: -2.6,
    heightM: 2.3,
    cutOuts: [{ type: "window", wall: 0, centreM: 6.5, size: [0.9, 0.45], sillM: 1.7 }],
    objects: [
      { category: "washerDryer", position: [1, 0.4], size: [0.69, 0.98, 0.72] },
      { category: "washerDryer", position: [1.75, 0.4], size: [0.69, 0.98, 0.72], confidence: "medium" },
      { category: "storage", position: [0.25, 4], size: [0.45, 1.8, 2.4] },
      { category: "stairs", position: [5.3, 4.76], size: [2.2, 1.2, 0.85] },
    ],
  },
];

export const SAMPLE_ROOMS = LAYOUTS.map((layout) => ({
  name: layout.name,
  level: layout.level,
  roomJson: JSON.stringify(encodeRoom(layout)),
}));
