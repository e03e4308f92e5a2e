import type { Rgb } from '../../fakes/scenes';

/** The clothes by which a person of the drawn scenes is found in a decoded frame. */
export const FIRST_PERSON_JACKET: Rgb = [24, 190, 178];
export const SECOND_PERSON_JACKET: Rgb = [250, 204, 40];
export const FRONT_VIEW_SWEATER: Rgb = [244, 185, 66];
