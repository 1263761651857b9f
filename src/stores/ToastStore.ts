import { makeAutoObservable, observableRef } from 'mobx';

export interface ToastMessage {
  type: 'info' | 'error';
  text: string;
}

export class ToastStore {
  latest: ToastMessage | null = null;

  constructor() {
    makeAutoObservable(this, { latest: observableRef });
  }

  showInfo(text: string): void {
    this.latest = { type: 'info', text };
  }

  showError(text: string): void {
    this.latest = { type: 'error', text };
  }
}
