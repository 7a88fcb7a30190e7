import { useController } from 'react-hook-form';
import { MAX_CHECK_IN_TAGS } from '@/core/limits';
import { newTagSchema, TOO_MANY_TAGS_MESSAGE } from '@/core/peace/checkInSchema';
import { findTag, normalizeTags, removeTag } from '@/core/peace/tags';
import type { CheckInForm } from './useCheckInForm';

/** The form's `tags` and `newTag` fields. A typed tag takes its spelling from `suggestions`. */
export function useTagSelection(form: CheckInForm, suggestions: string[]) {
  const tags = useController({ control: form.control, name: 'tags' });
  const newTag = useController({ control: form.control, name: 'newTag' });
  const selectedTags = tags.field.value;

  /** Returns false, and sets the field's error, if `nextTags` exceeds MAX_CHECK_IN_TAGS. */
  function trySetTags(nextTags: string[]): boolean {
    const uniqueTags = normalizeTags(nextTags);
    if (uniqueTags.length > MAX_CHECK_IN_TAGS) {
      form.setError('tags', { message: TOO_MANY_TAGS_MESSAGE });
      return false;
    }
    form.clearErrors('tags');
    tags.field.onChange(uniqueTags);
    return true;
  }

  function isSelected(tag: string): boolean {
    return findTag(selectedTags, tag) !== undefined;
  }

  function toggleTag(tag: string) {
    trySetTags(isSelected(tag) ? removeTag(selectedTags, tag) : [...selectedTags, tag]);
  }

  function changeNewTag(text: string) {
    form.clearErrors(['tags', 'newTag']);
    newTag.field.onChange(text);
  }

  function addNewTag() {
    const parsed = newTagSchema.safeParse(newTag.field.value);
    if (!parsed.success) {
      form.setError('newTag', { message: parsed.error.issues[0]?.message });
      return;
    }
    const tag = findTag(suggestions, parsed.data) ?? parsed.data;
    if (trySetTags([...selectedTags, tag])) changeNewTag('');
  }

  return {
    selectedTags,
    newTagText: newTag.field.value,
    errorMessage: newTag.fieldState.error?.message ?? tags.fieldState.error?.message,
    isSelected,
    toggleTag,
    changeNewTag,
    addNewTag,
  };
}
