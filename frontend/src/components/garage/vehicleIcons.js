export const VEHICLE_ICONS = { car: 'car-sports', motorcycle: 'motorbike' };
