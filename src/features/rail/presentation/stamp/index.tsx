export { EmptyStamp } from './_empty-stamp';
export { FinalSeal } from './_final-seal';
export { LineSeal } from './_line-seal';
export { StationStamp } from './_station-stamp';
export { UnearnedSeal } from './_unearned-seal';
export { UnearnedStamp } from './_unearned-stamp';
