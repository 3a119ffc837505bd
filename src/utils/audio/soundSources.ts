import ants from '../../../assets/audio/loops/ants.wav';
import dunes from '../../../assets/audio/loops/dunes.wav';
import fire from '../../../assets/audio/loops/fire.wav';
import heath from '../../../assets/audio/loops/heath.wav';
import islandNight from '../../../assets/audio/loops/islandNight.wav';
import lodgeDay from '../../../assets/audio/loops/lodgeDay.wav';
import lodgeNight from '../../../assets/audio/loops/lodgeNight.wav';
import meadow from '../../../assets/audio/loops/meadow.wav';
import rain from '../../../assets/audio/loops/rain.wav';
import shore from '../../../assets/audio/loops/shore.wav';
import storm from '../../../assets/audio/loops/storm.wav';
import wetland from '../../../assets/audio/loops/wetland.wav';
import winterWind from '../../../assets/audio/loops/winterWind.wav';
import woodland from '../../../assets/audio/loops/woodland.wav';
import bee from '../../../assets/audio/oneShots/bee.m4a';
import blackbird from '../../../assets/audio/oneShots/blackbird.m4a';
import chaffinch from '../../../assets/audio/oneShots/chaffinch.m4a';
import creak from '../../../assets/audio/oneShots/creak.m4a';
import cuckoo from '../../../assets/audio/oneShots/cuckoo.m4a';
import curlew from '../../../assets/audio/oneShots/curlew.m4a';
import frog from '../../../assets/audio/oneShots/frog.m4a';
import gull from '../../../assets/audio/oneShots/gull.m4a';
import mister from '../../../assets/audio/oneShots/mister.m4a';
import owl from '../../../assets/audio/oneShots/owl.m4a';
import thunderFar from '../../../assets/audio/oneShots/thunderFar.m4a';
import thunderNear from '../../../assets/audio/oneShots/thunderNear.m4a';
import afterTheRain from '../../../assets/audio/tracks/afterTheRain.m4a';
import cloverPath from '../../../assets/audio/tracks/cloverPath.m4a';
import firstLight from '../../../assets/audio/tracks/firstLight.m4a';
import nuptialWaltz from '../../../assets/audio/tracks/nuptialWaltz.m4a';
import nursery from '../../../assets/audio/tracks/nursery.m4a';
import smallErrands from '../../../assets/audio/tracks/smallErrands.m4a';
import tidePools from '../../../assets/audio/tracks/tidePools.m4a';
import winterCluster from '../../../assets/audio/tracks/winterCluster.m4a';
import type { SoundId } from '../../types/audio';

export const SOUND_SOURCES: Record<SoundId, number> = {
  ants,
  dunes,
  fire,
  heath,
  islandNight,
  lodgeDay,
  lodgeNight,
  meadow,
  rain,
  shore,
  storm,
  wetland,
  winterWind,
  woodland,
  bee,
  blackbird,
  chaffinch,
  creak,
  cuckoo,
  curlew,
  frog,
  gull,
  mister,
  owl,
  thunderFar,
  thunderNear,
  afterTheRain,
  cloverPath,
  firstLight,
  nuptialWaltz,
  nursery,
  smallErrands,
  tidePools,
  winterCluster,
};
