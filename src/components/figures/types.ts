import type { Vector } from './vectors';

/** A limb whose hand or toe is at a fixed point. The elbow or knee follows from inverse kinematics. */
export interface PlantedLimb {
  at: Vector;
  /** How far the elbow or knee points outward: 0 is straight ahead, 1 is 45°. */
  flare?: number;
  foot?: number;
}

/** A limb set by the directions of its two bones. */
export interface FreeLimb {
  /** Degrees from straight down: 90 is forward, 180 up and -90 backward. `foot` uses the same scale. */
  angles: readonly [upper: number, lower: number];
  /** Degrees away from the body's midplane. */
  spread?: readonly [upper: number, lower: number];
  foot?: number;
}

export type Limb = PlantedLimb | FreeLimb;

/** A single limb is mirrored to both sides. */
export type LimbPair = Limb | readonly [right: Limb, left: Limb];

/** Angles are in degrees, and default to 0. */
export interface Trunk {
  hip: Vector;
  /** Forward lean: 90 is prone and -90 supine. */
  pitch?: number;
  /** Flexion of the spine; a negative value is extension. */
  curl?: number;
  /** Flexion of the neck. */
  nod?: number;
  /** Tilt of the whole body to its right: 90 is side-lying. */
  roll?: number;
  /** Flexion of the spine to the right. */
  bend?: number;
  /** Rotation of the shoulders to the right. */
  twist?: number;
}

export interface Pose extends Trunk {
  arms: LimbPair;
  legs: LimbPair;
}

export type BandEnd = Vector | readonly [side: 'right' | 'left', joint: 'hand' | 'knee' | 'toe'];

export type Prop =
  | {
      kind:
        | 'dumbbellPair'
        | 'rightDumbbell'
        | 'sharedDumbbell'
        | 'uprightDumbbell'
        | 'kettlebell'
        | 'handRing'
        | 'kneeRing';
    }
  | { kind: 'band'; from: BandEnd; to: BandEnd }
  | { kind: 'bench'; fromX: number; toX: number; height: number; z?: number }
  | { kind: 'wall'; x: number }
  | { kind: 'post'; x: number; z: number }
  | { kind: 'bar'; x: number; height: number };

/** `yaw` 0 shows the right side and 90 the front. `elevation` looks down. Both are in degrees. */
export interface Camera {
  yaw: number;
  elevation: number;
}

export interface Demonstration {
  /** Played forward, then backward. The last pose is the still image. */
  poses: readonly [Pose, Pose] | readonly [Pose, Pose, Pose];
  props?: readonly Prop[];
  camera?: Camera;
  hasMat?: boolean;
  /** Continues from the last pose to the first, instead of playing backward. */
  isCircular?: boolean;
  /** Pauses on the last pose. */
  isHeld?: boolean;
  /** How high a planted foot lifts while it moves to another point. */
  stepHeight?: number;
}

/** A filled SVG path. Shapes with a greater `depth` are nearer to the camera. */
export interface Shape {
  path: string;
  fill: string;
  depth: number;
}
