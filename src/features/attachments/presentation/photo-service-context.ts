import { createContext } from 'react';

import type { PhotoService } from '../domain/photo-service';

export const PhotoServiceContext = createContext<PhotoService | null>(null);
