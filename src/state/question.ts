import { create } from 'zustand';

export interface Choice<Value> {
    label: string;
    value: Value;
    /** A second line under the label. */
    detail?: string;
    /** A calendar's colour. */
    color?: string;
    destructive?: boolean;
    disabled?: boolean;
}

export interface Question<Value> {
    title: string;
    message?: string;
    choices: Choice<Value>[];
    /** Makes it a list to pick from, with this value ticked. */
    current?: Value;
    dismissLabel?: string;
}

export interface OpenQuestion extends Question<unknown> {
    answer(index?: number): void;
}

/** The dialog on screen, if any. */
export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

export const dismissQuestion = (): void => useQuestion.getState().question?.answer();

/** Resolves to undefined if the dialog is dismissed, or another takes its place. */
export function ask<const Value>(question: Question<Value>): Promise<Value | undefined> {
    dismissQuestion();
    return new Promise((resolve) => {
        const open: OpenQuestion = {
            ...question,
            answer(index) {
                if (useQuestion.getState().question === open) useQuestion.setState({ question: null });
                resolve(index === undefined ? undefined : question.choices[index].value);
            },
        };
        useQuestion.setState({ question: open });
    });
}
