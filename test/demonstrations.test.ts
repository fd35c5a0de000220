import { readFileSync } from 'node:fs';

import { DEMONSTRATIONS } from '../src/components/figures/demonstrations';
import { drawFigure, getAppearance } from '../src/components/figures/drawFigure';
import { BONE_LENGTHS, solveSkeleton } from '../src/components/figures/skeleton';
import { measureDistance } from '../src/components/figures/vectors';

const catalog = JSON.parse(readFileSync('server/data/exercises.json', 'utf8'));
const PROGRESS_SAMPLES = Array.from({ length: 13 }, (_, index) => index / 12);

const SAMPLED = [...DEMONSTRATIONS].map(([key, demonstration]) => ({
  key,
  demonstration,
  skeletons: PROGRESS_SAMPLES.map((progress) => solveSkeleton(demonstration, progress)),
}));

function listFailingKeys(isValid) {
  return SAMPLED.filter(({ skeletons, demonstration }) => !isValid(skeletons, demonstration)).map(
    ({ key }) => key,
  );
}

function listJoints({ head, pelvis, arms, legs }) {
  return [
    head.center,
    pelvis.center,
    ...[...arms, ...legs].flatMap(({ middle, end, tip }) => [middle, end, tip]),
  ];
}

describe('DEMONSTRATIONS', () => {
  it('has one entry for each catalog exercise', () => {
    expect([...DEMONSTRATIONS.keys()].sort()).toEqual(catalog.map(({ key }) => key).sort());
  });

  it('keeps a hand or toe that touches the same floor point at both ends on that point throughout', () => {
    const failingKeys = listFailingKeys((skeletons) => {
      const tipsByFrame = skeletons.map(({ arms, legs }) => [...arms, ...legs].map(({ tip }) => tip));
      return tipsByFrame[0].every((start, index) => {
        const isPlanted = start[1] < 8 && measureDistance(start, tipsByFrame.at(-1)[index]) < 4;
        return !isPlanted || tipsByFrame.every((tips) => measureDistance(start, tips[index]) < 2);
      });
    });

    expect(failingKeys).toEqual([]);
  });

  it('keeps every joint above the floor', () => {
    expect(listFailingKeys((skeletons) => skeletons.flatMap(listJoints).every(([, y]) => y > 0))).toEqual([]);
  });

  it('stretches no bone by more than 6% to reach a planted point', () => {
    const failingKeys = listFailingKeys((skeletons) =>
      ['arms', 'legs'].every((kind) =>
        skeletons
          .flatMap((skeleton) => skeleton[kind])
          .every(({ root, middle }) => measureDistance(root, middle) < BONE_LENGTHS[kind] * 1.06),
      ),
    );

    expect(failingKeys).toEqual([]);
  });

  it('moves at least one joint visibly', () => {
    const failingKeys = listFailingKeys((skeletons) => {
      const [startJoints, ...laterFrames] = skeletons.map(listJoints);
      return laterFrames.some((joints) =>
        joints.some((joint, index) => measureDistance(joint, startJoints[index]) > 6),
      );
    });

    expect(failingKeys).toEqual([]);
  });

  it('draws paths with finite coordinates', () => {
    const failingKeys = listFailingKeys(
      (_, demonstration) =>
        !/NaN|Infinity/.test(JSON.stringify(drawFigure(demonstration, getAppearance(''), 3))),
    );

    expect(failingKeys).toEqual([]);
  });
});
