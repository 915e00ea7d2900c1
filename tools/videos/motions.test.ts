import {describe, expect, it} from 'vitest';
import {MOTIONS, RESTS} from './moves';
import {BONES} from './rig/limbs';
import {wayIn} from './rig/pose';
import {jointsOf, skeletonAt} from './rig/skeleton';
import {distance} from './rig/vectors';

const waysIn = Object.entries(MOTIONS)
  .filter(([, motion]) => motion.entry)
  .map(([id, motion]) => [`the way into ${id}`, wayIn(motion)]);

describe.each([...Object.entries({...MOTIONS, ...RESTS}), ...waysIn])(
  '%s',
  (_id, motion) => {
    const count = 240 / motion.loops;
    const frames = Array.from({length: count}, (_, i) =>
      skeletonAt(motion, i / count),
    );
    const steps = frames.map((frame, i) => [frame, frames[(i + 1) % count]]);

    it('keeps every bone within 4% of its length', () => {
      const shares = frames.flatMap(({legs, arms}) => [
        ...legs.flatMap(({hip, knee, ankle}) => [
          distance(hip, knee) / BONES.thigh,
          distance(knee, ankle) / BONES.shin,
        ]),
        ...arms.flatMap(({shoulder, elbow, wrist}) => [
          distance(shoulder, elbow) / BONES.upperArm,
          distance(elbow, wrist) / BONES.forearm,
        ]),
      ]);
      expect(
        Math.max(...shares.map(share => Math.abs(share - 1))),
      ).toBeLessThan(0.04);
    });

    it('stays out of the floor and the wall', () => {
      const joints = frames.flatMap(jointsOf);
      expect(Math.min(...joints.map(([, y]) => y))).toBeGreaterThan(1);
      expect(Math.max(...joints.map(([, , z]) => z))).toBeLessThan(
        motion.wall ?? Infinity,
      );
    });

    it('never slides a toe or a hand along the floor', () => {
      const contacts = ({legs, arms, airborne}) =>
        [...legs.map(leg => leg.toe), ...arms.map(arm => arm.wrist)].map(
          ([x, y, z]) => [x, y + airborne, z],
        );
      const slides = steps.flatMap(step => {
        const [before, after] = step.map(contacts);
        return before.map((at, i) =>
          Math.max(at[1], after[i][1]) < 3.41 ? distance(at, after[i]) : 0,
        );
      });
      expect(Math.max(...slides)).toBeLessThan(0.25);
    });

    it('has no jump between frames, where the loop restarts included', () => {
      const moves = steps.flatMap(step => {
        const [before, after] = step.map(jointsOf);
        return before.map((at, i) => distance(at, after[i]));
      });
      expect(Math.max(...moves)).toBeLessThan(20);
    });
  },
);
