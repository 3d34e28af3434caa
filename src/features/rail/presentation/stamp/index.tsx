export { EmptyStamp } from './_empty-stamp';
export { FinalSeal } from './_final-seal';
export { LineSeal } from './_line-seal';
export { StationStamp } from './_station-stamp';
export { UnearnedStamp } from './_unearned-stamp';
