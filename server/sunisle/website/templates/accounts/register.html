{% extends "accounts/form_page.html" %}
{% block title %}{{ t('register.title') }}{% endblock %}
{% block subtitle %}{{ t('register.subtitle') }}{% endblock %}
{% block fields %}
{{ ui.form_field(form.email, autocomplete='username') }}
{{ ui.form_field(form.password, hint=t('fields.password_hint', min=form.password.flags.minlength), autocomplete='new-password') }}
{% endblock %}
{% block submit_label %}{{ t('register.submit') }}{% endblock %}
{% block links %}<a class="button plain" href="/account/login">{{ t('register.log_in') }}</a>{% endblock %}
