export { EmptyStamp } from './_empty-stamp';
export { GrandSeal } from './_grand-seal';
export { LineSeal } from './_line-seal';
export { StationStamp } from './_station-stamp';
