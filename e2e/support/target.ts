import {expect} from '@playwright/test';
import type {Phone} from './Phone';

export const showsTarget = (phone: Phone, target: number) =>
  expect(phone.id('calorie-card')).toContainText(
    phone.t('mealList:calories.of', {target}),
  );

export async function openFromProfile(phone: Phone, title: string) {
  await phone.openTab('Profile');
  await phone.row(`target:${title}`).click();
}

export async function saveWeight(phone: Phone, typed: string) {
  await phone.field('setup:fields.weightKg').fill(typed);
  await phone.button('save').click();
}

export async function weighIn(phone: Phone, typed: string) {
  await phone.button('target:weight.weighIn').click();
  await saveWeight(phone, typed);
}
