import type { AntAnatomy } from '../../../../types/antModel';
import type { SpeciesId } from '../../../../types/species';

type AnatomySections = Omit<AntAnatomy, 'isQueen'>;

export type AnatomyOverrides = { [Section in keyof AnatomySections]?: Partial<AnatomySections[Section]> };

interface SpeciesAnatomy {
  /** The length from which a worker is drawn as a major; Infinity when all workers have the same proportions. */
  majorMinLengthMm: number;
  /** The largest worker. */
  worker: AnatomySections;
  minor?: AnatomyOverrides;
  queen: AnatomyOverrides;
}

export const SPECIES_ANATOMY: Record<SpeciesId, SpeciesAnatomy> = {
  black_garden: {
    majorMinLengthMm: Infinity,
    worker: {
      cuticle: { gloss: 0.3, grain: 0.7, silk: 1, hairDensity: 0.8, amberColor: '#9C6A34' },
      head: { shape: 'oval', length: 22, halfWidth: 10.6, color: '#30221A', eyeSize: 1 },
      mandible: { length: 7.5, toothCount: 7, color: '#6B3F20' },
      antenna: { scapeLength: 19, segmentCount: 11, clubSegmentCount: 0, color: '#5C3D24' },
      thorax: { shape: 'saddle', length: 28, halfWidth: 7, color: '#3A2A20' },
      petiole: { nodeCount: 1, halfWidth: 3.9, color: '#3A2A20' },
      gaster: { length: 36, halfWidth: 13.6, color: '#2C1F18', sutures: [0.78, 0.55, 0.33, 0.15], margin: 0.2 },
      leg: { scale: 0.86, thickness: 1, color: '#3F2C1F', tarsusColor: '#96693A' },
    },
    queen: {
      head: { length: 19, halfWidth: 11 },
      thorax: { length: 36, halfWidth: 12, color: '#2F231C' },
      petiole: { halfWidth: 5.5 },
      gaster: { length: 62, halfWidth: 19.5, color: '#35241A', margin: 0.4 },
      leg: { scale: 0.88 },
    },
  },
  fire: {
    majorMinLengthMm: 4.8,
    worker: {
      cuticle: { gloss: 0.95, grain: 0.25, silk: 0, hairDensity: 1.2, amberColor: '#E59A3C' },
      head: { shape: 'rounded', length: 22, halfWidth: 10.2, color: '#AA531E', eyeSize: 0.68 },
      mandible: { length: 7.5, toothCount: 4, color: '#7C3312' },
      antenna: { scapeLength: 16, segmentCount: 9, clubSegmentCount: 2, color: '#B86424' },
      thorax: { shape: 'domed', length: 27, halfWidth: 6.4, color: '#AC5620' },
      petiole: { nodeCount: 2, halfWidth: 3.3, color: '#A54C1A' },
      gaster: {
        length: 31,
        halfWidth: 11.6,
        color: '#3A1A0F',
        patch: ['#9A4716', 1, 0, 0.42, 0.95],
        sutures: [0.5, 0.32, 0.18, 0.08],
        margin: 0.3,
        hasSting: true,
      },
      leg: { scale: 0.86, thickness: 0.95, color: '#B36226', tarsusColor: '#D08C3E' },
    },
    minor: { head: { length: 21, halfWidth: 9.2 } },
    queen: {
      head: { length: 19, halfWidth: 10, eyeSize: 1.05 },
      thorax: { length: 36, halfWidth: 10.2, color: '#A24A18' },
      petiole: { halfWidth: 5 },
      gaster: { length: 52, halfWidth: 16.5, sutures: [0.62, 0.42, 0.24, 0.1] },
    },
  },
  wood: {
    majorMinLengthMm: Infinity,
    worker: {
      cuticle: { gloss: 0.58, grain: 0.7, silk: 0.55, hairDensity: 1, amberColor: '#C9772E' },
      head: {
        shape: 'oval',
        length: 22,
        halfWidth: 10.2,
        color: '#A64A1E',
        patch: ['#261814', 0.2, 0, 0.58, 0.86],
        eyeSize: 1.1,
        hasOcelli: true,
      },
      mandible: { length: 8, toothCount: 7, color: '#8A3716' },
      antenna: { scapeLength: 21, segmentCount: 11, clubSegmentCount: 0, color: '#3D2418' },
      thorax: { shape: 'saddle', length: 32, halfWidth: 7.1, color: '#AC4E20', patch: ['#3E2016', 0.68, 0, 0.19, 0.6] },
      petiole: { nodeCount: 1, halfWidth: 4.7, color: '#AC5222' },
      gaster: {
        length: 34,
        halfWidth: 13.8,
        color: '#221A17',
        patch: ['#7A3016', 1.02, 0, 0.12, 0.5],
        sutures: [0.74, 0.5, 0.29, 0.13],
        margin: 0.2,
      },
      leg: { scale: 1, thickness: 1, color: '#48251A', coxaColor: '#A0421A', tarsusColor: '#6A3C20' },
    },
    queen: {
      cuticle: { gloss: 0.92, grain: 0.3, silk: 0.1, hairDensity: 0.4 },
      head: { length: 21, halfWidth: 10.8 },
      thorax: { length: 39, halfWidth: 11, plateColor: '#261915', patch: undefined },
      petiole: { halfWidth: 6.4 },
      gaster: { length: 46, halfWidth: 19, patch: ['#A8421A', 1.03, 0, 0.2, 0.75] },
    },
  },
  leafcutter: {
    majorMinLengthMm: 9,
    worker: {
      cuticle: { gloss: 0.5, grain: 1, silk: 0.25, hairDensity: 0.7, amberColor: '#D48A44' },
      head: { shape: 'heart', length: 27, halfWidth: 14.2, color: '#964A24', eyeSize: 0.66, furrowDepth: 0.62 },
      mandible: { length: 12, toothCount: 8, color: '#5E2612' },
      antenna: { scapeLength: 24, segmentCount: 10, clubSegmentCount: 0, color: '#87401F' },
      thorax: { shape: 'domed', length: 30, halfWidth: 7, color: '#94441F', hasSpines: true },
      petiole: { nodeCount: 2, halfWidth: 3.2, color: '#8A3F1E' },
      gaster: { length: 23, halfWidth: 9.6, color: '#853B1C', sutures: [0.4, 0.25, 0.14, 0.06], margin: 0.2 },
      leg: { scale: 1.36, thickness: 0.88, color: '#934823', tarsusColor: '#B06A34' },
    },
    minor: { head: { length: 23, halfWidth: 11.2 }, mandible: { length: 10 }, leg: { scale: 1.2 } },
    queen: {
      cuticle: { silk: 0.6 },
      head: { length: 19, halfWidth: 12, color: '#7E3C1E', furrowDepth: 0.35, eyeSize: 0.95 },
      mandible: { length: 9 },
      antenna: { scapeLength: 16 },
      thorax: { length: 39, halfWidth: 14, color: '#78381C', hasSpines: false },
      petiole: { halfWidth: 6, color: '#6A311A' },
      gaster: { length: 48, halfWidth: 22, color: '#72351A', sutures: [0.52, 0.33, 0.18, 0.08], margin: 0.4 },
      leg: { scale: 1, color: '#74371C' },
    },
  },
  carpenter: {
    majorMinLengthMm: 11,
    worker: {
      cuticle: { gloss: 0.45, grain: 0.6, silk: 0.22, hairDensity: 1.6, amberColor: '#D2A04A' },
      head: { shape: 'trapezoid', length: 24, halfWidth: 11.8, color: '#191415', eyeSize: 0.85 },
      mandible: { length: 7.5, toothCount: 5, color: '#3A1712' },
      antenna: { scapeLength: 22, segmentCount: 11, clubSegmentCount: 0, color: '#33201A' },
      thorax: { shape: 'wedge', length: 32, halfWidth: 7.7, color: '#1C1717' },
      petiole: { nodeCount: 1, halfWidth: 3.9, color: '#3E1D17' },
      gaster: { length: 38, halfWidth: 13, color: '#171314', sutures: [0.76, 0.53, 0.31, 0.14], margin: 0.8 },
      leg: { scale: 0.98, thickness: 1.12, color: '#3E1D17', tarsusColor: '#5C2C1A' },
    },
    minor: { head: { shape: 'oval', length: 21, halfWidth: 9.2 } },
    queen: {
      cuticle: { gloss: 0.6 },
      head: { length: 22, halfWidth: 12 },
      thorax: { length: 39, halfWidth: 11, plateColor: '#1E1516' },
      petiole: { halfWidth: 5.4 },
      gaster: { length: 54, halfWidth: 17 },
    },
  },
  harvester: {
    majorMinLengthMm: 8.5,
    worker: {
      cuticle: { gloss: 0.96, grain: 0.3, silk: 0, hairDensity: 1, amberColor: '#96552A' },
      head: { shape: 'square', length: 26, halfWidth: 14.2, color: '#862614', eyeSize: 0.66, furrowDepth: 0.2 },
      mandible: { length: 9.5, toothCount: 5, color: '#45140E' },
      antenna: { scapeLength: 20, segmentCount: 11, clubSegmentCount: 0, color: '#2E1B16' },
      thorax: { shape: 'domed', length: 28, halfWidth: 7.6, color: '#1B1515', grain: 1.1 },
      petiole: { nodeCount: 2, halfWidth: 3.2, color: '#1B1515' },
      gaster: { length: 29, halfWidth: 11.8, color: '#141112', sutures: [0.42, 0.26, 0.14, 0.06], margin: 0.14 },
      leg: { scale: 1, thickness: 1.02, color: '#241817', tarsusColor: '#74421F' },
    },
    minor: {
      head: { shape: 'rounded', length: 21, halfWidth: 10.4, color: '#261514', eyeSize: 0.8 },
      mandible: { length: 8 },
    },
    queen: {
      head: { length: 21, halfWidth: 12, color: '#4A1610', eyeSize: 0.95 },
      mandible: { length: 8 },
      thorax: { length: 38, halfWidth: 11.2, grain: 0.3 },
      petiole: { halfWidth: 4.8 },
      gaster: { length: 48, halfWidth: 17, sutures: [0.58, 0.38, 0.21, 0.09] },
    },
  },
};
