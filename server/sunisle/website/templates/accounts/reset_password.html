{% extends "accounts/form_page.html" %}
{% block title %}{{ t('reset_password.title') }}{% endblock %}
{% block subtitle %}{{ t('reset_password.subtitle') }}{% endblock %}
{% block fields %}
{{ ui.form_field(form.password, hint=t('fields.password_hint', min=form.password.flags.minlength), autocomplete='new-password') }}
{% endblock %}
{% block submit_label %}{{ t('reset_password.submit') }}{% endblock %}
